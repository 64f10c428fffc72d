// `require` defers building the texts of a language until it is selected.
const MESSAGE_LOADERS = {
  ar: () => require('./ar.json'),
  cs: () => require('./cs.json'),
  de: () => require('./de.json'),
  en: () => require('./en.json'),
  es: () => require('./es.json'),
  fr: () => require('./fr.json'),
  it: () => require('./it.json'),
  nl: () => require('./nl.json'),
  pl: () => require('./pl.json'),
  pt: () => require('./pt.json'),
  ru: () => require('./ru.json'),
  tr: () => require('./tr.json'),
};

export function loadMessages(locale) {
  return MESSAGE_LOADERS[locale]();
}
