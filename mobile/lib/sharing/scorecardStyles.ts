import { DAYLIGHT_PALETTE as palette } from '../palette';
import { html } from './html';

/** Colour classes are named after their `ColorRole`. The print rules fit 37 bets on one page. */
export const SCORECARD_STYLES = html`<style>
  * { box-sizing: border-box; }
  body { max-width: 720px; margin: 0 auto; padding: 16px 10px; background: ${palette.background};
    color: ${palette.text}; font: 15px/1.4 system-ui, sans-serif; overflow-wrap: anywhere;
    font-variant-numeric: tabular-nums; -webkit-text-size-adjust: 100%; }
  h1, .headline { margin: 0; font: bold 1.7em/1.2 Georgia, serif; }
  h2 { margin: 1.4em 0 0.5em; color: ${palette.accent}; font-size: 0.8em; letter-spacing: 0.1em;
    text-transform: uppercase; }
  p { margin: 0.25em 0; }
  small { display: block; font-size: 0.85em; font-weight: normal; }
  header, footer, .result { margin: 0.8em 0; text-align: center; }
  .card { margin-bottom: 0.6em; padding: 0.4em 0.5em; border: 1px solid ${palette.rule};
    border-radius: 12px; background: ${palette.card}; }
  .result { padding: 0.8em; border-color: ${palette.accent}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: min(0.87em, 3.5vw); }
  th, td { position: relative; padding: 0.4em 0; text-align: center; white-space: nowrap; }
  tr + tr { border-top: 1px solid ${palette.rule}; }
  th:first-child { width: 4.8em; text-align: left; white-space: normal; }
  .strokes { position: absolute; top: -0.35em; right: 1px; letter-spacing: -0.15em;
    color: ${palette.accent}; }
  .gross { display: inline-block; width: 1.7em; border: 1px solid transparent; line-height: 1.55em; }
  .birdie, .eagle { border-color: ${palette.won}; border-radius: 50%; color: ${palette.won}; }
  .bogey, .doubleBogey { border-color: ${palette.outline}; }
  .eagle, .doubleBogey { border-style: double; border-width: 3px; line-height: calc(1.55em - 4px); }
  ul { margin: 0; list-style: none; }
  li { display: flex; align-items: center; justify-content: space-between; gap: 1em;
    padding: 0.35em 0.2em; border-bottom: 1px solid ${palette.rule}; break-inside: avoid; }
  li:last-child { border-bottom: 0; }
  li > :last-child { white-space: nowrap; }
  .muted { color: ${palette.muted}; }
  .accent { color: ${palette.accent}; }
  .teamA { color: ${palette.teamA}; }
  .teamB { color: ${palette.teamB}; }
  .won { color: ${palette.won}; }
  .lost { color: ${palette.lost}; }
  @page { margin: 10mm; }
  @media print {
    body { max-width: none; padding: 0; background: none; font-size: 13px; line-height: 1.2; }
    body.dense { font-size: 9.5px; }
    .halves { display: flex; gap: 0.6em; }
    li { padding: 0.15em 0.2em; }
    .dense li { padding: 0 0.2em; line-height: 1.15; }
    li small { display: inline; margin-left: 0.5em; font-size: 0.95em; }
  }
</style>`;
