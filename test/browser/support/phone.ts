import { expect } from '@playwright/test';
import { format, parseISO } from 'date-fns';

/** A control's label is its name and then, after commas, its details. Text matches the name. */
const named = (name) => ({
  name: typeof name === 'string' ? new RegExp(`^${name.replace(/[()?.*+]/g, '\\$&')}(,|$)`) : name,
});

/**
 * Runs in the page. A test taps faster than anyone can read, so each touch is stamped as if the user
 * had first looked for a second. Otherwise two taps that happen to share a spot would be a double tap.
 */
function lookBeforeTouching() {
  const postdate = (event) => {
    if (globalThis.isHurrying || event.pointerType === 'mouse') return;
    Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + 1000 });
  };

  for (const type of ['pointerdown', 'touchstart']) addEventListener(type, postdate, true);
}

const FINGER_DOWN_MS = 60;

/** What a user can see and do, by role and label alone. */
export class Phone {
  constructor(page, devTools) {
    this.page = page;
    this.devTools = devTools;
    this.initScripts = [];
  }

  async pickUp() {
    await this.runAtEachLoad(lookBeforeTouching);
    await this.moveTo('Asia/Tokyo');
  }

  /** Leaves the tab as it was found, for the next test. */
  async putAway() {
    for (const script of this.initScripts) await script.dispose();
    await this.setOffline(false);
    await this.devTools.send('Network.disable');
  }

  async runAtEachLoad(script) {
    this.initScripts.push(await this.page.addInitScript(script));
  }

  /** Starts the app, or starts it again, with the clock at that local time. */
  open = (now = '2027-01-07T08:30', more = '') =>
    this.page.goto(`${process.env.APP_URL}?now=${now}${more}`);
  moveTo = (timezoneId) => this.devTools.send('Emulation.setTimezoneOverride', { timezoneId });

  /** For this page alone. The profile's other tab would announce the return before the network is back. */
  async setOffline(offline) {
    const unthrottled = { latency: 0, downloadThroughput: -1, uploadThroughput: -1 };
    await this.devTools.send('Network.enable');
    await this.devTools.send('Network.emulateNetworkConditions', { offline, ...unthrottled });
  }

  find = (role, name) => this.page.getByRole(role, named(name));
  button = (name) => this.find('button', name);
  field = (name) => this.find('textbox', name);
  figure = (name) => this.find('group', name);
  text = (text) => this.page.getByText(text).filter({ visible: true });

  /** Lets React finish drawing, or a name could be found on the screen that is being left. */
  settled = () =>
    this.page.evaluate(() => scheduler.postTask(() => null, { priority: 'background' }));

  tap = (name) => this.settled().then(() => this.button(name).first().tap());
  choose = (name) => this.settled().then(() => this.find('radio', name).tap());
  tab = (name) => this.find('tab', name).tap();
  type = (name, text) => this.field(name).fill(text);
  search = (query) => this.page.getByRole('searchbox').fill(query);
  answer = (name) => this.page.getByRole('alertdialog').getByRole('button', { name }).tap();

  /** Saves the open form and waits until it has closed. */
  async save() {
    const button = await this.button('Save').elementHandle();
    await button.tap();
    await button.waitForElementState('hidden');
  }

  /** The middle of the control, once it has come to rest. */
  async spotOf(control) {
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await control.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /**
   * Taps one spot, and then the spot that `findNext` gives. By the touches' own stamps the second comes
   * `gapMs` after the first, however long the page has taken in between.
   */
  async tapTwice(spot, gapMs, findNext = () => spot) {
    const startMs = Date.now();
    const touch = (type, touchPoints, atMs) =>
      this.devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints,
        timestamp: (startMs + atMs) / 1000,
      });

    await touch('touchStart', [spot], 0);
    await touch('touchEnd', [], FINGER_DOWN_MS);
    const next = await findNext();

    await this.page.evaluate(() => (globalThis.isHurrying = true));
    await touch('touchStart', [next], FINGER_DOWN_MS + gapMs);
    await touch('touchEnd', [], 2 * FINGER_DOWN_MS + gapMs);
    await this.page.evaluate(() => (globalThis.isHurrying = false));
  }

  async pickDate(field, date) {
    const day = parseISO(date);
    const picker = this.page.getByRole('dialog');
    await this.tap(field);
    await expect(picker).toBeVisible();

    if (await this.button('Previous month').isVisible()) {
      await this.tap(/^\w{3} \d{4}$/);
      await this.tap(/^\d{4}$/);
    }
    while (!(await this.find('radio', date.slice(0, 4)).isVisible())) {
      const firstShown = await picker.getByRole('radio').first().innerText();
      await this.tap(date < firstShown ? 'Earlier years' : 'Later years');
    }
    for (const pattern of ['y', 'MMM', 'EEEE, MMMM d']) await this.choose(format(day, pattern));
  }

  async pickTime(field, time) {
    const [hour, minute] = time.split(':');
    await this.tap(field);
    await this.find('radiogroup', 'Hour').getByRole('radio', { name: hour }).tap();
    await this.find('radiogroup', 'Minute').getByRole('radio', { name: minute }).tap();
    await this.tap('Done');
  }

  async swipe(fromX, toX) {
    const touch = (type, touchPoints) =>
      this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

    await this.settled();
    await touch('touchStart', [{ x: fromX, y: 300 }]);
    for (let step = 1; step <= 8; step += 1) {
      await touch('touchMove', [{ x: fromX + ((toX - fromX) * step) / 8, y: 300 }]);
    }
    // Lifting in motion starts a fling, and Chromium spends the next tap on stopping it.
    await this.page.waitForTimeout(200);
    await touch('touchEnd', []);
  }
}
