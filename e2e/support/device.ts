import { expect, type Page } from '@playwright/test';
import type { Course, Round } from '@backmarker/core';
import { SAMPLE_COURSE, SAMPLE_PLAYERS } from '../../dev/sampleData';
import { createStorageEntries, type StoredData } from '../../dev/storedRecords';

/** A page object for the app in one browser context. It acts only through roles and labels. */
export class Device {
  constructor(
    readonly page: Page,
    readonly serverUrl: string,
  ) {}

  async seedStorage(data: StoredData, extraEntries: Record<string, string> = {}) {
    const entries = [...(await createStorageEntries(data)), ...Object.entries(extraEntries)];
    await this.page.goto(`${this.serverUrl}/health`);
    await this.page.evaluate((pairs) => {
      localStorage.clear();
      for (const [key, value] of pairs) localStorage.setItem(key, value);
    }, entries);
  }

  async openPath(path: string) {
    await this.page.goto(`${this.serverUrl}${path}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Opens `path` with the sample players and course saved, plus `data`. */
  async openWithData(path: string, data: StoredData = {}) {
    await this.seedStorage({ players: SAMPLE_PLAYERS, courses: [SAMPLE_COURSE], ...data });
    await this.openPath(path);
  }

  async openRound(round: Round, data: StoredData = {}) {
    await this.openWithData(`/round/${round.id}`, { ...data, rounds: [round] });
  }

  /** A string matches the start of the accessible name, up to a word boundary. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[+.?()[\]]/g, '\\$&')}(?!\\w)`)
        : name;
    // A dialog is rendered after the screen that it covers.
    return this.page.getByRole(role, { name: pattern }).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  getGroup(name: string) {
    return this.page.getByRole('group', { name });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getBetLines() {
    return this.page.getByRole('list', { name: 'Bets' }).getByRole('listitem');
  }

  async tapControl(...args: Parameters<Device['getControl']>) {
    await this.getControl(...args).tap();
  }

  async expectHeading(name: string) {
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  async expectStatus(text: string) {
    await expect(this.getGroup('Status of the bets')).toContainText(text);
  }

  /** `expected` is as read aloud: "Ann +10 Bob +10 Cal −10 Dee −10". */
  async expectSettlement(expected: string) {
    await expect(this.getGroup('Settlement')).toHaveText(expected, { useInnerText: true });
  }

  async submitPlayerForm(name: string, handicap: string) {
    await this.getField('Name').fill(name);
    await this.getField('Course handicap').fill(handicap);
    await this.tapControl('Save');
  }

  async submitCourseForm({ name, holes }: Course) {
    await this.getField('Course name').fill(name);
    for (const [index, { par, strokeIndex }] of holes.entries()) {
      if (par !== 4) await this.tapControl(`Hole ${index + 1} par ${par}`, 'radio');
      await this.tapControl(`Stroke index ${strokeIndex}`);
    }
    await this.tapControl('Save');
  }

  async stepScore(playerLabel: string, stepCount: number) {
    for (let step = 0; step < Math.abs(stepCount); step++) {
      await this.tapControl(`${stepCount > 0 ? 'Increase' : 'Decrease'} ${playerLabel}’s score`);
    }
  }

  /** Enters and saves holes `firstHole`–`lastHole` of `round`. */
  async playHoles(round: Round, firstHole: number, lastHole: number) {
    for (let hole = firstHole; hole <= lastHole; hole++) {
      await this.expectHeading(`Hole ${hole}`);
      for (const [index, { name }] of round.players.entries()) {
        await this.stepScore(
          name,
          Number(round.gross[hole - 1]?.[index]) - Number(round.course.holes[hole - 1]?.par),
        );
      }
      await this.tapControl('Next');
    }
  }

  async selectMenuItem(name: string) {
    await this.tapControl('Round menu');
    await this.tapControl(name);
  }

  /** Uses touch events: a mouse drag would also press the row. */
  async swipeLeft(name: string) {
    const box = await this.getControl(name).boundingBox();
    if (!box) throw new Error(`control "${name}" has no bounding box`);
    const session = await this.page.context().newCDPSession(this.page);
    for (let offset = 0; offset <= 150; offset += 15) {
      await session.send('Input.dispatchTouchEvent', {
        type: offset === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + box.width - 30 - offset, y: box.y + box.height / 2 }],
      });
    }
    // Lifting a moving finger starts a fling, and Chromium discards the tap that stops one.
    await this.page.waitForTimeout(200);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
