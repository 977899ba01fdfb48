import limits from '../domain/limits.json';
import { cleanText, truncateText } from '../importer';

/** Reads what the store does not hold of the log, and owns the name that new events carry. */
export class ActivityLog {
  #api;
  #database;

  constructor({ api, database }) {
    this.#api = api;
    this.#database = database;
    this.getOperator = database.getOperator;
    this.onOperatorChange = database.onOperatorChange;
  }

  /** Blank `text` removes the name. */
  setOperatorName(text) {
    const name = truncateText(cleanText(text).replace(/\s+/g, ' '), limits.maxCountedByLength);
    return this.#database.saveOperatorName(name || null);
  }

  /** @returns {Promise<import('../domain/activity').ActivityItem[]>} */
  async loadItems(event) {
    return event.items ?? this.#database.activity.readItems(event);
  }

  /** @returns {Promise<import('../api/schema').ActivityPage>} */
  async fetchEventsBefore({ id, loggedAt }, { signal } = {}) {
    const params = { beforeTime: loggedAt, beforeId: id };
    return (await this.#api.request({ method: 'get', url: '/activity', params, signal })).data;
  }
}
