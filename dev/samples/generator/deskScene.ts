import { renderEmoji } from '../emoji';
import { markObject, renderGradient, renderRepeated, renderShadow } from './drawing';
import type { SceneSource } from './drawing';

const BOOK_COLORS = ['#e9b44c', '#d9674e', '#f3e6cf', '#5b9bb5', '#8b6bb1', '#e58f65', '#7fb285'];

function renderBookSpine(index: number): string {
  const height = 118 + ((index * 37) % 46);
  const [x, y] = [560 + index * 41, 290 - height];
  return `<rect x="${x}" y="${y}" width="38" height="${height}" rx="5" fill="${BOOK_COLORS[index]}"/>
    <rect x="${x}" y="${y}" width="38" height="${height}" rx="5" fill="url(#spine)"/>
    <path d="M${x + 7} ${y + 22}h24m-24 10h24M${x + 7} 268h24" stroke="#fff9" stroke-width="4"/>`;
}

const shelf = `${renderRepeated(BOOK_COLORS.length, renderBookSpine)}
  ${renderEmoji('alarm-clock', 872, 178, 120)}
  <path d="M580 310h16v52l-16-8zM950 310h16v44l-16 8z" fill="#16323a"/>
  <rect x="520" y="288" width="500" height="26" rx="7" fill="url(#desk)"/>`;

const lamp = `<rect x="186" y="500" width="18" height="230" fill="url(#brass)"/>
  <path d="M195 590c-62 20-78 130-42 182h84c36-52 20-162-42-182z" fill="url(#ceramic)"/>
  <rect x="140" y="764" width="110" height="18" rx="9" fill="url(#brass)"/>
  <path d="M112 312q83-18 166 0l52 210q-135 34-270 0z" fill="url(#shade)"/>
  <ellipse cx="195" cy="522" rx="135" ry="18" fill="#fffbe6"/>`;

const computer = `<rect x="352" y="500" width="400" height="280" rx="20" fill="#1c2230"/>
  <rect x="367" y="516" width="370" height="246" rx="8" fill="url(#screen)"/>
  <circle cx="650" cy="590" r="30" fill="#fff4d0"/>
  <path d="M367 710l95-110 70 78 60-52 145 100v36H367z" fill="#7a6fc0"/>
  <path d="M367 735q110-70 210-20t160-10v57H367z" fill="#413f8f"/>
  <path d="M352 780h400l58 104H294z" fill="url(#metal)"/>
  <rect x="294" y="880" width="516" height="15" rx="7" fill="#9aa3b5"/>
  ${renderRepeated(3, (row) => `<path d="M${376 - row * 9} ${798 + row * 17}h${356 + row * 18}" stroke="#4a5368" stroke-width="11" stroke-dasharray="${24.4 + row * 1.3} 5.6"/>`)}
  <path d="M496 848h112l6 25H490z" fill="#b3bbca"/>`;

const notebook = `<path d="M92 912l212-14 40 112-246 20z" fill="#f8f1e1"/>
  <path d="M84 902l216-16 44 110-252 20z" fill="url(#cover)" stroke="#c4472f" stroke-width="6" stroke-linejoin="round"/>
  <path d="M150 926l104-8 11 34-110 9z" fill="#fff3dd"/>
  <path d="M278 886l40 114" stroke="#5a2116" stroke-width="8"/>
  ${renderRepeated(6, (index) => `<path d="M${74 + index * 1.4} ${915 + index * 17}q12-10 26-2" fill="none" stroke="#ead9b0" stroke-width="5" stroke-linecap="round"/>`)}`;

const jar = `${renderRepeated(4, (index) => `<g transform="rotate(${index * 8 - 12} 925 1010)"><rect x="918" y="826" width="15" height="170" fill="${BOOK_COLORS[index * 2]}"/><path d="M918 826l7.5-24 7.5 24z" fill="#f6dcb4"/></g>`)}
  <path d="M880 878h90v14q16 10 16 30v70q0 20-20 20h-82q-20 0-20-20v-70q0-20 16-30z" fill="#d6f1f7" fill-opacity=".5" stroke="#f1fcff" stroke-width="4"/>
  <rect x="874" y="870" width="102" height="15" rx="7" fill="#e6f7fb"/>
  <path d="M879 926v60" stroke="#fff" stroke-width="8" stroke-linecap="round" opacity=".8"/>`;

export const deskScene: SceneSource = {
  id: 'desk',
  title: 'Desk',
  svg: `${renderGradient('wall', 'x', ['#3f7378', '#2b5863', '#1f4150'])}
    ${renderGradient('desk', 'y', ['#b97f4c', '#dba66c'])}
    ${renderGradient('spine', 'x', ['#ffffff38', '#ffffff00', '#00000040'])}
    ${renderGradient('brass', 'x', ['#f6d98b', '#b9852f'])}
    ${renderGradient('ceramic', 'x', ['#fff8ec', '#f1dcc0', '#c8a883'])}
    ${renderGradient('shade', 'y', ['#ffc966', '#fff0bd'])}
    ${renderGradient('screen', 'y', ['#6db4f2', '#f7c1c9', '#ffd9a8'])}
    ${renderGradient('metal', 'y', ['#c2c9d6', '#e9edf4'])}
    ${renderGradient('cover', 'x', ['#ee7455', '#d14e35'])}
    <rect width="1080" height="740" fill="url(#wall)"/>
    ${renderRepeated(12, (index) => `<path d="M${index * 90 + 45} 0v740" stroke="#00000018" stroke-width="3"/>`)}
    <circle cx="195" cy="450" r="260" fill="#ffd98a" opacity=".5" style="filter:blur(90px)"/>
    <rect y="716" width="1080" height="364" fill="url(#desk)"/>
    ${renderRepeated(9, (index) => `<path d="M0 ${738 + index * index * 3 + index * 16}q270 ${index % 2 ? 14 : -10} 540 0t540 0" fill="none" stroke="#7a4a2226" stroke-width="3"/>`)}
    <rect y="708" width="1080" height="12" fill="#0d2028" opacity=".5" style="filter:blur(5px)"/>
    <ellipse cx="220" cy="800" rx="300" ry="80" fill="#ffeab0" opacity=".6" style="filter:blur(40px)"/>
    <rect x="540" y="306" width="496" height="40" fill="#08181e" opacity=".5" style="filter:blur(14px)"/>
    ${markObject('shelf', shelf)}
    ${renderShadow(200, 782, 85)}${markObject('lamp', lamp)}
    ${renderShadow(930, 772, 105)}${markObject('plant', renderEmoji('potted-plant', 735, 432, 360))}
    ${renderShadow(580, 880, 285)}${markObject('computer', computer)}
    ${renderShadow(228, 1014, 145)}${markObject('notebook', notebook)}
    ${renderShadow(945, 1010, 85)}${markObject('jar', jar)}`,
};
