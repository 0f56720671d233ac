import { getNow } from '../stores/clockStore';
import { sendUsageEvents } from './telemetryService';

// The server's limit for one batch. Beyond it the oldest events are dropped.
const MAX_EVENT_COUNT = 200;

/** Creates an in-memory buffer. Events of a batch that failed transiently join the next batch. */
export function createUsageEventBuffer() {
  let events = [];

  function recordEvent(name) {
    events = [...events, { name, occurredAt: getNow().toISOString() }].slice(-MAX_EVENT_COUNT);
  }

  async function flushEvents() {
    if (events.length === 0) return;
    const batch = events;
    events = [];
    try {
      await sendUsageEvents(batch);
    } catch (error) {
      if (error.isTransient) events = [...batch, ...events].slice(-MAX_EVENT_COUNT);
    }
  }

  return { recordEvent, flushEvents };
}
