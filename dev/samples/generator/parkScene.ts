import { renderEmoji } from '../emoji';
import { markObject, renderGradient, renderRepeated, renderShadow } from './drawing';
import type { SceneSource } from './drawing';

function renderFoliage(centerX: number, centerY: number, radius: number): string {
  return `<circle cx="${centerX}" cy="${centerY}" r="${radius}" fill="url(#foliage)"/>`;
}

const tree = `<path d="M188 380h54q-4 190 24 280H160q32-90 28-280z" fill="url(#trunk)"/>
  <path d="M212 500l-70-90M220 480l76-80" stroke="#7c4f30" stroke-width="20" stroke-linecap="round"/>
  ${renderFoliage(215, 190, 112)}${renderFoliage(118, 280, 96)}${renderFoliage(318, 272, 100)}
  ${renderFoliage(150, 362, 80)}${renderFoliage(290, 360, 80)}${renderFoliage(215, 296, 96)}`;

const bench = `<path d="M404 520v168M640 520v168M392 634l-10 66M652 634l10 66" stroke="#2c3e46" stroke-width="14" stroke-linecap="round"/>
  ${renderRepeated(3, (index) => `<rect x="372" y="${520 + index * 31}" width="300" height="24" rx="7" fill="url(#slat)"/>`)}
  <path d="M378 618h288l20 24v12H358v-12z" fill="url(#slat)"/>`;

export const parkScene: SceneSource = {
  id: 'park',
  title: 'Park',
  svg: `${renderGradient('sky', 'y', ['#5fb4f0', '#b5e0fa', '#fff3d9'])}
    ${renderGradient('grass', 'y', ['#a9d86e', '#4fa352'])}
    ${renderGradient('water', 'y', ['#9adcf2', '#3b9bd6'])}
    ${renderGradient('trunk', 'x', ['#a06c43', '#66401f'])}
    ${renderGradient('slat', 'y', ['#e39a55', '#b5662f'])}
    <radialGradient id="foliage" cx=".35" cy=".25" r=".85"><stop stop-color="#9bdc62"/><stop offset="1" stop-color="#2c8548"/></radialGradient>
    <rect width="1080" height="580" fill="url(#sky)"/>
    <circle cx="480" cy="90" r="150" fill="#fffbe0" opacity=".85" style="filter:blur(55px)"/>
    <g fill="#fff" opacity=".9" style="filter:blur(3px)"><path d="M470 290a34 34 0 0 1 30-50 52 52 0 0 1 100-8 30 30 0 0 1 14 58zM900 340a26 26 0 0 1 22-40 42 42 0 0 1 82-4 23 23 0 0 1 10 44z"/></g>
    <g style="filter:blur(2px)">
      ${renderRepeated(10, (index) => `<rect x="${420 + index * 66}" y="${380 + ((index * 47) % 80)}" width="58" height="180" rx="5" fill="#aecbe4"/>`)}
      ${renderRepeated(16, (index) => `<circle cx="${index * 74}" cy="${520 + ((index * 29) % 26)}" r="${48 + ((index * 13) % 18)}" fill="${index % 2 ? '#79b98a' : '#8cc794'}"/>`)}
    </g>
    <path d="M0 550q300-40 560-6t520-14v550H0z" fill="url(#grass)"/>
    <path d="M1080 640C820 690 420 690 0 790v190c360-190 760-190 1080-210z" fill="#f1dcb0"/>
    <path d="M1080 850c-200-30-480 20-500 120q-10 70 70 110h430z" fill="url(#water)" stroke="#d9e6b0" stroke-width="14"/>
    <g fill="none" stroke="#fff" opacity=".55" stroke-width="4"><ellipse cx="860" cy="990" rx="125" ry="24"/><ellipse cx="860" cy="992" rx="170" ry="38" opacity=".5"/></g>
    ${renderShadow(190, 664, 170)}${markObject('tree', tree)}
    <path d="M800 250q-30 190-140 280" fill="none" stroke="#fff" stroke-width="2.5"/>
    ${markObject('kite', renderEmoji('kite', 710, 80, 220))}
    ${renderShadow(515, 698, 170)}${markObject('bench', bench)}
    ${renderShadow(880, 752, 150)}${markObject('bicycle', renderEmoji('bicycle', 725, 468, 305))}
    ${renderShadow(205, 972, 125)}${markObject('dog', `<g transform="matrix(-1 0 0 1 420 0)">${renderEmoji('dog', 70, 712, 280)}</g>`)}
    ${renderShadow(440, 1012, 58)}${markObject('ball', renderEmoji('soccer-ball', 385, 902, 120))}
    ${markObject('duck', renderEmoji('duck', 770, 832, 180))}
    ${renderRepeated(4, (index) => renderEmoji('blossom', 24 + index * 78, 1006 + (index % 2) * 22, 44))}`,
};
