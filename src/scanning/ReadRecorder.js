import { addInventoryRead } from '../domain/tagReads';
import { createEvent } from '../tasks';
import { setRead } from './tagChanges';

/** Adds the reads that happen now to the `tags` of an open session, and announces what they find. */
export class ReadRecorder {
  #clock;
  #reader;
  #newTagEvent = createEvent();
  #locationCompleteEvent = createEvent();

  onNewTag = this.#newTagEvent.subscribe;
  /** `listener()` when the last expected item of the location that is being counted is found. */
  onLocationComplete = this.#locationCompleteEvent.subscribe;

  constructor({ clock, reader }) {
    this.#clock = clock;
    this.#reader = reader;
  }

  addRead(tags, tagRead) {
    const { locations } = tags.tagIndex;
    const hadShortfall = locations?.hasShortfall();
    setRead(tags, tagRead);
    if (hadShortfall && !locations.hasShortfall()) this.#locationCompleteEvent.emit();
  }

  /** Takes the reader's `{ epc, rssi }`, and returns whether the tag is new or has a new peak. */
  addInventoryRead(tags, tag) {
    const { locations } = tags.tagIndex;
    const previousRead = tags.tagIndex.getRead(tag.epc);
    const tagRead = addInventoryRead(previousRead, tag, this.#clock.getTime());
    locations?.locateRead(tagRead, previousRead, tag.rssi - this.#reader.getPowerDbm());
    this.addRead(tags, tagRead);
    if (previousRead)
      return locations !== null && tagRead.locationPeaks !== previousRead.locationPeaks;
    this.#newTagEvent.emit();
    return true;
  }
}
