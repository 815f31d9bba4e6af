import { renderEmoji } from '../emoji';
import { markObject, renderGradient, renderRepeated, renderShadow } from './drawing';
import type { SceneSource } from './drawing';

const FACADE_COLORS = ['#f2c9a8', '#e8a99a', '#f6e3b8', '#b9cfd8'];

function renderFacade(index: number): string {
  const [x, y] = [110 + index * 135, 250 + ((index * 53) % 70)];
  return `<path d="M${x} ${y}l18-38h99l18 38z" fill="#7f8fa8"/>
    <rect x="${x}" y="${y}" width="135" height="${480 - y}" fill="${FACADE_COLORS[index]}"/>
    ${renderRepeated(4, (pane) => `<rect x="${x + 26 + (pane % 2) * 54}" y="${y + 22 + Math.floor(pane / 2) * 68}" width="28" height="44" rx="9" fill="#7593ad"/>`)}`;
}

function renderPlate(centerX: number, centerY: number, radius: number): string {
  return `${renderShadow(centerX + 14, centerY + radius * 0.26, radius)}
    <ellipse cx="${centerX}" cy="${centerY + 7}" rx="${radius}" ry="${radius * 0.36}" fill="#cfd6df"/>
    <ellipse cx="${centerX}" cy="${centerY}" rx="${radius}" ry="${radius * 0.36}" fill="#fff"/>
    <ellipse cx="${centerX}" cy="${centerY}" rx="${radius * 0.88}" ry="${radius * 0.3}" fill="#f1f4f8" stroke="#4a7fb5" stroke-width="3"/>`;
}

const cafeWindow = `<rect x="110" y="70" width="540" height="410" fill="url(#sky)"/>
  <g style="filter:blur(2.5px)">${renderEmoji('cloud', 440, 70, 140)}${renderRepeated(4, renderFacade)}</g>
  <path d="M110 70h540v410H110zM380 70v410M110 200h540" fill="none" stroke="#2f5d50" stroke-width="20" stroke-linejoin="round"/>
  <rect x="76" y="482" width="608" height="28" rx="8" fill="#fff6e6"/>`;

const vase = `${renderEmoji('tulip', 800, 250, 210)}
  <g transform="rotate(-22 905 520)">${renderEmoji('tulip', 806, 290, 180)}</g>
  <g transform="rotate(22 905 520)">${renderEmoji('tulip', 824, 290, 180)}</g>
  <path d="M862 440h86c-22 62 40 96 34 170q-4 62-40 84h-74q-36-22-40-84c-6-74 56-108 34-170z" fill="url(#vase)"/>
  <path d="M830 592q75 24 150 0M832 620q73 24 146 0" fill="none" stroke="#fffc" stroke-width="7"/>`;

const cup = `<path d="M618 722c74-14 72 74-12 72" fill="none" stroke="#e3e8ef" stroke-width="17"/>
  <path d="M440 700c0 92 34 138 95 138s95-46 95-138z" fill="url(#porcelain)"/>
  <path d="M444 738q91 52 182 0" fill="none" stroke="#4a7fb5" stroke-width="6"/>
  <ellipse cx="535" cy="700" rx="95" ry="34" fill="#fff"/>
  <ellipse cx="535" cy="703" rx="81" ry="25" fill="#c98b4f" stroke="#8a4f26" stroke-width="4"/>
  <path d="M535 718c-56-16-30-38 0-23 30-15 56 7 0 23z" fill="#fff3df"/>`;

const steam = `<path d="M510 670c-26-36 24-52 0-96M558 666c-26-36 24-52 0-96" fill="none" stroke="#fff"
  stroke-width="12" stroke-linecap="round" opacity=".55" style="filter:blur(6px)"/>`;

const spoon = `<g transform="rotate(-14 790 1000)"><rect x="760" y="992" width="170" height="15" rx="7" fill="url(#steel)"/>
  <ellipse cx="730" cy="1000" rx="48" ry="25" fill="url(#steel)"/><ellipse cx="728" cy="998" rx="36" ry="16" fill="#97a3b4"/></g>`;

export const cafeScene: SceneSource = {
  id: 'cafe',
  title: 'Café',
  svg: `${renderGradient('wall', 'x', ['#fbe6c8', '#f3cfa4', '#dfab80'])}
    ${renderGradient('sky', 'y', ['#8fcdf5', '#e8f6fd'])}
    ${renderGradient('table', 'y', ['#8a5433', '#b5794a'])}
    ${renderGradient('vase', 'x', ['#7fb6e6', '#3f7fc2', '#27568f'])}
    ${renderGradient('porcelain', 'x', ['#ffffff', '#f1f4f8', '#bfc8d6'])}
    ${renderGradient('steel', 'y', ['#ffffff', '#aab4c3'])}
    <rect width="1080" height="1080" fill="url(#wall)"/>
    <rect y="560" width="1080" height="520" fill="#2f5d50"/><rect y="548" width="1080" height="18" fill="#437766"/>
    ${renderRepeated(18, (index) => `<path d="M${index * 60 + 30} 566v300" stroke="#0003" stroke-width="3"/>`)}
    <rect x="96" y="500" width="600" height="30" fill="#5a3416" opacity=".35" style="filter:blur(10px)"/>
    ${markObject('window', cafeWindow)}
    <circle cx="860" cy="160" r="110" fill="#fff6d2" opacity=".9" style="filter:blur(44px)"/>
    <path d="M860 0v70" stroke="#3b2a1c" stroke-width="6"/><circle cx="860" cy="146" r="26" fill="#fffdf0"/>
    <path d="M776 144a84 80 0 0 1 168 0z" fill="#2f5d50"/>
    <ellipse cx="540" cy="930" rx="840" ry="335" fill="#14281f" opacity=".6" style="filter:blur(14px)"/>
    <ellipse cx="540" cy="940" rx="830" ry="330" fill="url(#table)" stroke="#c99562" stroke-width="6"/>
    ${renderRepeated(6, (index) => `<path d="M0 ${716 + index * 66}q270 ${index % 2 ? 12 : -8} 540 0t540 0" fill="none" stroke="#3d1f0c24" stroke-width="3"/>`)}
    <path d="M150 660l230-40 230 460H190zM410 620h230l420 460H660z" fill="#ffe9bd" opacity=".24" style="filter:blur(12px)"/>
    ${renderShadow(925, 694, 90)}${markObject('vase', vase)}
    ${renderShadow(235, 756, 135)}
    <g style="filter:hue-rotate(28deg) saturate(.8) brightness(1.1)">${markObject('teapot', renderEmoji('teapot', 60, 478, 320))}</g>
    ${renderPlate(845, 842, 150)}${markObject('cake', renderEmoji('shortcake', 735, 668, 220))}
    ${renderPlate(535, 822, 135)}${renderShadow(545, 834, 66)}${markObject('cup', cup)}${steam}
    ${renderPlate(270, 965, 190)}${renderShadow(276, 978, 120)}
    <g transform="translate(270 948) scale(1.1 .8) rotate(45)">${markObject('croissant', renderEmoji('croissant', -125, -125, 240))}</g>
    ${renderShadow(800, 1018, 110)}${markObject('spoon', spoon)}`,
};
