function isPluralMessage(value) {
  return 'one' in value && 'other' in value;
}

/** Returns the messages by dotted key. A plural message stays an object of its forms. */
export function flattenMessages(messages, prefix = '') {
  const entries = Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' || isPluralMessage(value)
      ? [[prefix + name, value]]
      : Object.entries(flattenMessages(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}
