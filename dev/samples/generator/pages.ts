import { renderEmoji } from '../emoji';
import type { Language, SamplePageId } from '../types';

export type PageSource = { id: SamplePageId; language: Language; title: string; html: string };

/** Each `data-block` element is recorded as a recognised block, and each span in it as a word. */
function renderBlock(tagName: string, text: string): string {
  const words = text.split(' ').map((word) => `<span>${word}</span>`);
  return `<${tagName} data-block>${words.join(' ')}</${tagName}>`;
}

function renderIllustration(emojiNames: string[]): string {
  const icons = emojiNames.map((name, index) => renderEmoji(name, index * 110 + 5, 0, 100));
  return `<svg class="illustration" viewBox="0 0 ${icons.length * 110} 100">${icons.join('')}</svg>`;
}

function renderMenu(title: string, subtitle: string, prices: Record<string, number>): string {
  const rows = Object.entries(prices).map(
    ([dish, price]) => `<li>${renderBlock('p', dish)}${renderBlock('p', `${price} €`)}</li>`,
  );
  return `<article class="menu">${renderBlock('h1', title)}${renderBlock('h2', subtitle)}
    <hr><ul>${rows.join('')}</ul></article>`;
}

function renderBook(title: string, emojiName: string, paragraphs: string[]): string {
  return `<article class="book">${renderIllustration([emojiName])}${renderBlock('h1', title)}
    <hr>${paragraphs.map((text) => renderBlock('p', text)).join('')}</article>`;
}

function renderSign(title: string, emojiNames: string[], paragraphs: string[]): string {
  return `<article class="sign"><header>${renderBlock('h1', title)}</header>
    ${renderIllustration(emojiNames)}${paragraphs.map((text) => renderBlock('p', text)).join('')}
    </article>`;
}

export const pageSources: PageSource[] = [
  {
    id: 'fr-menu',
    language: 'fr',
    title: 'Chez Margot',
    html: renderMenu('Chez Margot', 'La carte du jour', {
      'Soupe à l’oignon gratinée': 9,
      'Salade de chèvre chaud': 11,
      'Moules marinières et frites': 17,
      'Raie au beurre noisette': 21,
      'Joue de bœuf mijotée': 23,
      'Gratin de poireaux': 15,
      'Tarte aux myrtilles': 8,
      'Île flottante': 7,
    }),
  },
  {
    id: 'de-book',
    language: 'de',
    title: 'Das alte Schloss',
    html: renderBook('Das alte Schloss', 'castle', [
      'Das alte Schloss steht am Waldrand. Draußen tobt ein Gewitter.',
      'Greta macht das Fenster zu und schleicht zur Truhe. Das Schloss ist rostig, aber der winzige Schlüssel passt.',
    ]),
  },
  {
    id: 'sv-sign',
    language: 'sv',
    title: 'Välkommen till skogen',
    html: renderSign(
      'Välkommen till skogen',
      ['blueberries', 'hedgehog', 'brown-mushroom'],
      [
        'Här bor en igelkott. Den sover under löven på dagen.',
        'Följ stigen och håll hunden kopplad.',
        'Du får gärna plocka blåbär och svamp. Ta med skräpet hem!',
      ],
    ),
  },
  {
    id: 'es-menu',
    language: 'es',
    title: 'Taberna La Gaviota',
    html: renderMenu('Taberna La Gaviota', 'Tapas de la casa', {
      'Tortilla de patatas': 6,
      'Gambas al ajillo': 12,
      'Pulpo a la gallega': 16,
      'Croquetas de jamón': 8,
      'Berenjenas con miel': 7,
      'Mejillones al vapor': 11,
      'Churros con chocolate': 5,
    }),
  },
  {
    id: 'tr-book',
    language: 'tr',
    title: 'Sabah Vapuru',
    html: renderBook('Sabah Vapuru', 'anchor', [
      'Sabah vapuru iskeleden yavaşça ayrıldı. Martılar denizin üstünde uçuyordu.',
      'Elif sıcak bir çay aldı ve simidini martılarla paylaştı. Uzakta bir ışık gördü ve gülümsedi.',
    ]),
  },
  {
    id: 'en-book',
    language: 'en',
    title: 'The Lighthouse',
    html: renderBook('The Lighthouse', 'sailboat', [
      'At dusk, the keeper climbed the narrow stairs. A fierce gale rattled the windows.',
      'She kindled the lamp, and its beam swept the harbour. A weary sailor steered home.',
    ]),
  },
];
