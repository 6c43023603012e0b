import { expect } from '@playwright/test';

import { formatRecyclerCode } from '../../domain/recyclerCode.js';

/** Worth 19 points at the default rates. */
export const DEFAULT_LINE = { material: 'Plastic', weight: '2.5', grade: 'B' };

/** Operates the app as an agent does, by the roles and English labels on screen. */
export class AppDriver {
  constructor({ page, camera, appOrigin, apiUrl }) {
    this.page = page;
    this.camera = camera;
    this.appOrigin = appOrigin;
    this.apiUrl = apiUrl;
  }

  /** Finds text on the current screen. Other screens stay in the document, marked as hidden. */
  getText(text) {
    const exposedElements = this.page.locator(':not([aria-hidden=true] *):visible');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getTab(name) {
    return this.page.getByRole('tab', { name });
  }

  getWeightField() {
    return this.page.getByRole('textbox', { name: 'Weight in kg' });
  }

  /** History's rows, whose labels start with the masked recycler, optionally of one status. */
  getHistoryRows(status = '') {
    return this.getButton(new RegExp(`•••• \\w{4}, .*${status}`));
  }

  async open() {
    await this.page.goto(this.appOrigin);
  }

  async openTab(name) {
    await this.getTab(name).click();
  }

  async press(buttonName) {
    await this.getButton(buttonName).click();
  }

  async pressInSheet(buttonName) {
    await this.page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
  }

  async choose(optionName) {
    await this.page.getByRole('radio', { name: optionName }).click();
  }

  /** Presses a button that opens the in-app browser, and returns that page. */
  async pressForPopup(buttonName) {
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), this.press(buttonName)]);
    return popup;
  }

  /** Presses a button of a hosted page, and waits until the app has closed the page. */
  async submitPopup(popup, buttonName) {
    await Promise.all([
      popup.waitForEvent('close'),
      popup.getByRole('button', { name: buttonName }).click({ noWaitAfter: true }),
    ]);
  }

  async submitLogin({ login, fullName }) {
    const popup = await this.pressForPopup('Sign in');
    await popup.getByLabel('Login').fill(login);
    await popup.getByLabel('Full name').fill(fullName);
    await this.submitPopup(popup, 'Sign in');
    await expect(this.getText('Every kilo counts')).toBeHidden();
  }

  async signIn(agent) {
    await this.open();
    await this.submitLogin(agent);
  }

  async declineVerification(reason) {
    const popup = await this.pressForPopup('Verify identity');
    await popup.getByLabel('Reason').fill(reason);
    await this.submitPopup(popup, 'Decline');
    await expect(this.getText(reason)).toBeVisible();
  }

  async scanRecycler(recycler) {
    await this.camera.showCode(formatRecyclerCode(recycler.id));
    await expect(this.getHeading('Recycler')).toBeVisible();
    await this.camera.hideCode();
  }

  async typeCode(text) {
    await this.press('Type code');
    await this.page.getByRole('textbox', { name: 'Recycler code' }).fill(text);
    await this.press('Find recycler');
  }

  async startCollection(recycler) {
    await this.scanRecycler(recycler);
    await this.press('Start collection');
  }

  async enterLine({ material, weight, grade } = DEFAULT_LINE) {
    await this.choose(material);
    await this.getWeightField().fill(weight);
    await this.choose(`Grade ${grade}`);
  }

  async enterLines([firstLine, ...otherLines]) {
    await this.enterLine(firstLine);
    for (const line of otherLines) {
      await this.press('Add material');
      await this.enterLine(line);
    }
  }

  /** Goes from the entry screen through Summary, and back to Scan. */
  async confirmCollection() {
    await this.press('Record');
    await this.press('Confirm and award');
    await expect(this.getText('View')).toBeVisible();
  }

  async recordCollection(recycler, lines = [DEFAULT_LINE]) {
    await this.startCollection(recycler);
    await this.enterLines(lines);
    await this.confirmCollection();
  }

  async openLatestCollection() {
    await this.openTab('History');
    await this.getHistoryRows().first().click();
  }

  async voidCollection(quickReason) {
    await this.press(/^Void •/);
    await this.choose(quickReason);
    await this.press('Void collection');
    await expect(this.getText('Voided').first()).toBeVisible();
  }

  async signOut() {
    await this.openTab('Profile');
    await this.press('Sign out');
    await this.pressInSheet(/^Sign out/);
    await expect(this.getButton('Sign in')).toBeVisible();
  }

  /** Switches airplane mode: requests fail, and the device reports that it is offline. */
  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
  }

  /** Passes requests whose path matches `pathPattern` to `handler`, until `restoreRequests`. */
  async interceptRequests(pathPattern, handler) {
    const isMatch = ({ origin, pathname }) => origin === this.apiUrl && pathPattern.test(pathname);
    await this.page.route(isMatch, handler);
  }

  async restoreRequests() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** Leaves matching requests unanswered, and returns a function that lets them through. */
  async holdRequests(pathPattern) {
    let releaseRequests;
    const release = new Promise((resolve) => {
      releaseRequests = resolve;
    });
    await this.interceptRequests(pathPattern, (route) => release.then(() => route.continue()));
    return releaseRequests;
  }

  async dropRequests(pathPattern) {
    await this.interceptRequests(pathPattern, (route) => route.abort());
  }

  async refuseRequests(pathPattern, { status, code }) {
    await this.interceptRequests(pathPattern, (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );
  }

  /** Closes the live-update socket whenever it opens. Call it before the app opens. */
  async blockSocket() {
    await this.page.routeWebSocket(/\/events$/, (socket) => socket.close());
  }
}
