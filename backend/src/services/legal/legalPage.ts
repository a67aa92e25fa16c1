import type { LegalPage } from '@charity/rules/contract/operatorDetails';
import type { Language } from '@charity/rules/format';
import MarkdownIt from 'markdown-it';
import type { Db } from '../../db/types';
import { readOperatorDetails } from './operatorDetails';

const WORDS = {
  en: {
    privacy: 'Privacy',
    terms: 'Terms of use',
    runBy: 'Run by',
    contact: 'Contact:',
    language: 'English',
  },
  fr: {
    privacy: 'Confidentialité',
    terms: 'Conditions d’utilisation',
    runBy: 'Service proposé par',
    contact: 'Contact :',
    language: 'Français',
  },
};

const STYLE = `
body { max-width: 40rem; margin: auto; padding: 24px 20px; font: 17px/1.55 system-ui, sans-serif;
  background: #fafafa; color: #111; overflow-wrap: anywhere }
h1 { font-size: 28px; font-weight: 900 } h2 { margin-top: 32px; font-size: 20px }
nav { display: flex; flex-wrap: wrap; gap: 0 20px } nav a { padding: 10px 0; font-weight: 600 }
a { color: #b23f08 } li { margin: 6px 0 }
@media (prefers-color-scheme: dark) { body { background: #050505; color: #f5f5f5 } a { color: #ff7a33 } }`;

// By default it shows HTML as text, and makes no link that runs a script.
const markdown = new MarkdownIt({ breaks: true });
const asText = (typed: string) => markdown.utils.escapeHtml(typed);

/** Plain HTML, since the stores' own checks read it without running scripts. */
export async function writeLegalPage(db: Db, page: LegalPage, language: Language): Promise<string> {
  const { name, contact, texts } = await readOperatorDetails(db);
  const words = WORDS[language];
  const otherPage = page === 'privacy' ? 'terms' : 'privacy';
  const otherLanguage = language === 'en' ? 'fr' : 'en';
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words[page]} · Charity Run</title>
<style>${STYLE}</style>
<nav>
  <a href="/app">Charity Run</a>
  <a href="/${otherPage}?lang=${language}">${words[otherPage]}</a>
  <a href="/${page}?lang=${otherLanguage}" lang="${otherLanguage}">${WORDS[otherLanguage].language}</a>
</nav>
<main>
<h1>${words[page]}</h1>
${name && `<p>${words.runBy} <strong>${asText(name)}</strong><br>${words.contact} ${asText(contact)}</p>`}
${markdown.render(texts[page][language])}
</main>
</html>`;
}
