import { expect, it } from 'vitest';
import { createDialogStore } from './dialogStore';

const deleteOptions = { title: 'Delete?', confirmLabel: 'Delete' };
const signOutOptions = { title: 'Sign out?', confirmLabel: 'Sign out' };

function createDialogs() {
  const store = createDialogStore();
  return { ...store.getState(), getActiveRequest: () => store.getState().requests[0]! };
}

it.each([true, false])('resolves a request to the answer %s', async (isConfirmed) => {
  const dialogs = createDialogs();
  const answer = dialogs.requestConfirmation(deleteOptions);
  dialogs.answerRequest(dialogs.getActiveRequest().id, isConfirmed);
  expect(await answer).toBe(isConfirmed);
});

it('does not let a repeated answer reach the next request', () => {
  const dialogs = createDialogs();
  void dialogs.requestConfirmation(deleteOptions);
  void dialogs.requestConfirmation(signOutOptions);
  const { id } = dialogs.getActiveRequest();
  dialogs.answerRequest(id, true);
  dialogs.answerRequest(id, true);
  expect(dialogs.getActiveRequest().options).toEqual(signOutOptions);
});

it('confirms only the first of two identical requests', async () => {
  const dialogs = createDialogs();
  const answers = [deleteOptions, deleteOptions].map(dialogs.requestConfirmation);
  dialogs.answerRequest(dialogs.getActiveRequest().id, true);
  expect(await Promise.all(answers)).toEqual([true, false]);
});
