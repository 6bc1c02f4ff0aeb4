import {
  buildLedger,
  buildScorecard,
  classifyGross,
  describePlayer,
  describeTerms,
  formatHeadline,
  formatSigned,
  formatToPar,
  formatWinnerMark,
  getPlayerTeam,
  getScorecardLabels,
  getWinningTeam,
  PLAYER_INDEXES,
  SCORECARD_LEGEND,
  scoreRound,
  summarizeResult,
  type Ledger,
  type LedgerLine,
  type PlayerIndex,
  type Round,
  type RoundScore,
  type Scorecard,
  type ScorecardHole,
  type ScorecardSection,
} from '@backmarker/core';
import { formatDate, formatIsoDate } from '../dates';
import { getAmountColor, getTeamColor } from '../palette';
import type { HtmlFile } from '../services';
import { html, type Markup } from './html';
import { SCORECARD_STYLES } from './scorecardStyles';

/** At four bytes a code point, this keeps a file name within the 255-byte limit. */
const MAX_FILE_STEM_LENGTH = 50;
/** Path separators and every other reserved character are ASCII punctuation. */
const ASCII_PUNCTUATION_OR_SPACE = /[\s!-/:-@[-`{-~]+/;

/** A card with more bets is printed in smaller type, to stay on one page. */
const MAX_FULL_SIZE_BET_COUNT = 12;

function getFileName({ course, startedAt }: Round): string {
  const stem = Array.from(course.name).slice(0, MAX_FILE_STEM_LENGTH).join('');
  const words = stem.split(ASCII_PUNCTUATION_OR_SPACE).filter((word) => word !== '');
  return `${[...words, formatIsoDate(startedAt)].join('-')}.html`;
}

function renderAmount(amount: number): Markup {
  return html`<b class="${getAmountColor(amount)}">${formatSigned(amount)}</b>`;
}

function renderGrossCell({ par, strokes, score }: ScorecardHole, index: PlayerIndex): Markup {
  const gross = score?.gross[index];
  const mark = gross
    ? html`<span class="gross ${classifyGross(gross, par)}">${gross}</span>`
    : null;
  return html`<td>${mark}<span class="strokes">${'•'.repeat(strokes[index])}</span></td>`;
}

function renderWinnerCell({ score }: ScorecardHole): Markup {
  if (!score) return html`<td></td>`;
  const color = getTeamColor(getWinningTeam(score.winner));
  return html`<td><b class="${color}">${formatWinnerMark(score.winner)}</b></td>`;
}

function renderRow(label: Markup | string, cells: Markup[], total: number | null): Markup {
  return html`<tr><th scope="row">${label}</th>${cells}<td><b>${total}</b></td></tr>`;
}

function renderHalf(round: Round, { label, holes, par, totals }: ScorecardSection): Markup {
  const labels = getScorecardLabels(round.players);
  const headings = ['Hole', ...holes.map(({ hole }) => hole), label];
  const parCells = holes.map((hole) => html`<td>${hole.par}</td>`);
  const strokeIndexCells = holes.map((hole) => html`<td>${hole.strokeIndex}</td>`);
  const rows = [
    renderRow('Par', parCells, par),
    renderRow('SI', strokeIndexCells, null),
    ...PLAYER_INDEXES.map((index) =>
      renderRow(
        html`<span class="${getTeamColor(getPlayerTeam(index))}">${labels[index]}</span>`,
        holes.map((hole) => renderGrossCell(hole, index)),
        totals?.[index].gross ?? null,
      ),
    ),
    renderRow('Won', holes.map(renderWinnerCell), null),
  ];
  return html`<div class="card"><table>
    <tr class="accent">${headings.map((heading) => html`<th scope="col">${heading}</th>`)}</tr>
    ${rows}
  </table></div>`;
}

function renderLine({ name, detail, amount, flag }: LedgerLine): Markup {
  return html`<li>
    <span><b>${name}</b> <small class="muted">${detail}</small> <small class="lost">${flag}</small></span>
    ${renderAmount(amount)}
  </li>`;
}

function renderPlayers(round: Round, score: RoundScore, { total }: Scorecard): Markup {
  const items = PLAYER_INDEXES.map((index) => {
    const playerTotal = total.totals?.[index];
    const gross = playerTotal
      ? ` · gross ${playerTotal.gross} (${formatToPar(playerTotal.toPar)})`
      : '';
    return renderLine({
      name: round.players[index].name + gross,
      detail: describePlayer(round.players, index),
      amount: score.settlement[getPlayerTeam(index)],
      flag: null,
    });
  });
  return html`<h2>Totals and settlement</h2><ul class="card" aria-label="Players">${items}</ul>`;
}

function renderLedger({ title, lines, totalLabel, total }: Ledger): Markup {
  return html`<h2>${title}</h2>
    <ul class="card" aria-label="Bets">
      ${lines.map(renderLine)}
      <li><b>${totalLabel}</b>${renderAmount(total)}</li>
    </ul>`;
}

/** A self-contained page: no script and no outside request. */
export function createScorecardFile(round: Round): HtmlFile {
  const score = scoreRound(round);
  const scorecard = buildScorecard(round, score);
  const result = summarizeResult(round, score);
  const ledger = buildLedger(round, score);
  const date = formatDate(round.startedAt);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${round.course.name} · ${date}</title>
        ${SCORECARD_STYLES}
      </head>
      <body class="${ledger.lines.length > MAX_FULL_SIZE_BET_COUNT ? 'dense' : ''}">
        <header>
          <h1>${round.course.name}</h1>
          <p class="muted">${date} · ${describeTerms(round)}</p>
        </header>
        <main>
          <div class="card result">
            <p class="headline">${formatHeadline(result)}</p>
            <p>${result.payments.join(' · ')}</p>
            <p class="muted">${result.note}</p>
          </div>
          <h2>Scorecard</h2>
          <div class="halves">${scorecard.halves.map((half) => renderHalf(round, half))}</div>
          <small class="muted">${SCORECARD_LEGEND}</small>
          ${renderPlayers(round, score, scorecard)}
          ${renderLedger(ledger)}
        </main>
        <footer class="muted"><small>Scored with Backmarker</small></footer>
      </body>
    </html>`;
  return { name: getFileName(round), content: page.source };
}
