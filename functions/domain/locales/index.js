import { ar } from './ar.js';
import { cs } from './cs.js';
import { de } from './de.js';
import { en } from './en.js';
import { es } from './es.js';
import { fr } from './fr.js';
import { it } from './it.js';
import { nl } from './nl.js';
import { pl } from './pl.js';
import { pt } from './pt.js';
import { ru } from './ru.js';
import { tr } from './tr.js';

/** The texts of notices and pushes, by locale. The server deploys only functions/, so they are not in locales/. */
export const NOTICE_MESSAGES = { ar, cs, de, en, es, fr, it, nl, pl, pt, ru, tr };
