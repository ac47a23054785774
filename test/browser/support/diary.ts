import { expect } from '@playwright/test';
import { format, parseISO } from 'date-fns';
import { Phone } from './phone';
import { test as base } from './profile';

/** The diary's everyday tasks, done through its screens. */
class Diary extends Phone {
  cell = (date) => this.button(format(parseISO(date), 'EEEE, MMMM d, y'));
  card = (name) => this.find('region', name);

  /** Goes through onboarding as far as the goal, as a woman of 160 cm and 60 kg. */
  async introduce(birthDate = '1996-04-01') {
    await this.tap('Get started');
    await this.choose('Female');
    await this.pickDate('Birth date', birthDate);
    await this.type('Height', '160');
    await this.type('Current weight', '60');
    await this.tap('Next');
    await this.choose('Light');
    await this.tap('Next');
  }

  /** Ends on the calendar, with a target of 1,420 kcal unless another goal weight is given. */
  async onboard({ now, goalKg = '55', birthDate } = {}) {
    await this.open(now);
    await this.introduce(birthDate);
    await this.type('Goal weight', goalKg);
    await this.tap('Start my diary');
    await expect(this.find('tab', 'Calendar')).toBeVisible();
  }

  /** Starts where `onboard` ends, without going through its screens. */
  async start(now?) {
    await this.open(now, '&ready');
    await expect(this.find('tab', 'Calendar')).toBeVisible();
  }

  async startLogging(now?) {
    await this.start(now);
    await this.tab('Log');
  }

  /** Waits for the results, because a row that is found before them is reused for another food. */
  async searchFoods(query) {
    await expect(this.text('Type the amount too')).toBeVisible();
    await this.search(query);
    await expect(this.text('Type the amount too')).toBeHidden();
  }

  async pickRice(from = 'Add food') {
    await this.tap(from);
    await this.searchFoods('ゴハン');
    await this.tap('Rice');
  }

  /** One bowl: 234 kcal. */
  async logRice(from?) {
    await this.pickRice(from);
    await this.save();
  }

  /** Searches, and taps the ＋ of the food with that name. */
  async addFound(query, name) {
    await this.searchFoods(query);
    await this.tap(`Add ${name}`);
  }

  /** Each food is a query and the name that it finds. */
  async logFoods(...foods) {
    await this.tap('Add food');
    for (const [query, name] of foods) {
      await this.addFound(query, name);
      await expect(this.text(`Added ${name}`)).toBeVisible();
    }
    await this.tap('Done');
  }

  async scan(barcode) {
    await this.tap('Scan a barcode');
    await this.type('Barcode number', barcode);
  }

  async logCustomFood(name, kcal, group?) {
    await this.tap('Add food');
    await this.choose('My foods');
    await this.tap('Custom food');
    await this.type('Name', name);
    await this.type('Calories', kcal);
    await this.save();
    if (group) await this.choose(group);
    await this.save();
  }

  /** At 4.0 MET. */
  async logWalk(minutes = '30') {
    await this.tap('Add exercise');
    await this.tap('Walking to work or school, 4.0 MET');
    await this.type('Minutes', minutes);
    await this.save();
  }

  async logWeight(kg) {
    await this.tap('Log weight');
    await this.type('Weight', kg);
    await this.save();
  }

  async openSetting(name) {
    await this.tab('Settings');
    await this.tap(name);
  }
}

/** Chromium logs every request that the backend refuses, which some tests have it do. */
const isFault = (message) =>
  message.type() === 'error' && !/\/(foods\/search|purchases)/.test(message.location().url);

/** Each test gets a fresh install in Tokyo, and fails if the page reports any error. */
export const test = base.extend({
  app: async ({ page, profile }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => isFault(message) && errors.push(message.text()));

    const app = new Diary(page, profile.devTools);
    await app.pickUp();
    await use(app);
    await app.putAway();

    expect(errors).toEqual([]);
  },
});

export { expect };
