import { describe, expect, it, vi } from 'vitest';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { FIXTURE_NOW } from '../../../test/support/fixtures/serviceFixtures';
import { AUTOSAVE_RETRY_DELAY_MS, createAutosave, type SaveState } from './createAutosave';

function createHarness({ writeDurationMs = 0 } = {}) {
  const clock = createFakeClock(FIXTURE_NOW);
  const states: SaveState[] = [];
  const storage = { text: '', isFull: false, pendingWriteCount: 0, maxPendingWriteCount: 0 };
  let typedText = '';

  const write = vi.fn(async () => {
    const text = typedText;
    storage.pendingWriteCount += 1;
    storage.maxPendingWriteCount = Math.max(
      storage.maxPendingWriteCount,
      storage.pendingWriteCount,
    );
    if (writeDurationMs > 0) {
      await new Promise<void>((resolve) => clock.startTimer(resolve, writeDurationMs));
    }
    storage.pendingWriteCount -= 1;
    if (storage.isFull) throw new Error('database or disk is full');
    storage.text = text;
  });
  const onError = vi.fn();
  const autosave = createAutosave({
    clock,
    writeChanges: write,
    onError,
    onStateChange: (state) => states.push(state),
  });

  function typeText(text: string) {
    typedText += text;
    autosave.markChanged();
  }

  return { autosave, clock, states, storage, write, onError, typeText };
}

describe('createAutosave', () => {
  it('stores a change within 500 ms, the write included', async () => {
    const { clock, storage, typeText } = createHarness({ writeDurationMs: 100 });
    typeText('Rosa');
    await clock.advance(500);
    expect(storage.text).toBe('Rosa');
  });

  it('keeps no keystroke waiting over 500 ms during continuous typing', async () => {
    const { clock, storage, typeText } = createHarness({ writeDurationMs: 50 });
    const keystrokeIntervalMs = 100;
    for (let typedCount = 1; typedCount <= 30; typedCount += 1) {
      typeText('a');
      await clock.advance(keystrokeIntervalMs);
      const oldestUnsavedAgeMs = (typedCount - storage.text.length) * keystrokeIntervalMs;
      expect(oldestUnsavedAgeMs).toBeLessThan(500);
    }
  });

  it('combines a burst of changes into one write', async () => {
    const { clock, write, typeText } = createHarness();
    [...'Rosa'].forEach(typeText);
    await clock.advance(5000);
    expect(write).toHaveBeenCalledOnce();
  });

  it('writes at once on flush', async () => {
    const { autosave, storage, typeText } = createHarness();
    typeText('Rosa');
    expect(await autosave.flushChanges()).toBe(true);
    expect(storage.text).toBe('Rosa');
  });

  it('does not write on a flush with no change', async () => {
    const { autosave, write } = createHarness();
    expect(await autosave.flushChanges()).toBe(true);
    expect(write).not.toHaveBeenCalled();
  });

  it('runs one write at a time, and the last has the latest text', async () => {
    const { autosave, clock, storage, typeText } = createHarness({ writeDurationMs: 1000 });
    for (const character of 'Rosa') {
      typeText(character);
      void autosave.flushChanges();
      await clock.advance(10);
    }
    await clock.advance(5000);
    expect(storage).toMatchObject({ text: 'Rosa', maxPendingWriteCount: 1 });
  });

  it('stays in saving when a change arrives during a write', async () => {
    const { autosave, clock, states, typeText } = createHarness({ writeDurationMs: 100 });
    typeText('Ro');
    void autosave.flushChanges();
    await clock.advance(50);
    typeText('sa');
    await clock.advance(50);
    expect(states).toEqual(['saving']);
  });

  it('stays in failed while the user keeps typing', async () => {
    const { clock, states, storage, typeText } = createHarness();
    storage.isFull = true;
    typeText('Ro');
    await clock.advance(500);
    typeText('sa');
    await clock.advance(10_000);
    expect(states).toEqual(['saving', 'failed']);
  });

  it('retries a failed write until it succeeds', async () => {
    const { clock, states, storage, typeText } = createHarness();
    storage.isFull = true;
    typeText('Rosa');
    await clock.advance(10_000);
    storage.isFull = false;
    await clock.advance(AUTOSAVE_RETRY_DELAY_MS);
    expect(storage.text).toBe('Rosa');
    expect(states.at(-1)).toBe('saved');
  });

  it('reports a series of failures once', async () => {
    const { clock, onError, storage, typeText } = createHarness();
    storage.isFull = true;
    typeText('Rosa');
    await clock.advance(60_000);
    expect(onError).toHaveBeenCalledOnce();
  });

  it('leaves no retry behind after stop', async () => {
    const { autosave, clock, storage, typeText } = createHarness();
    storage.isFull = true;
    typeText('Rosa');
    expect(await autosave.flushChanges()).toBe(false);
    autosave.stopSaving();
    expect(clock.listTimerDelaysMs()).toEqual([]);
  });
});
