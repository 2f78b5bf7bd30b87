import type { Database } from '../db/database';
import { InvalidInputError } from '../invalidInput';

export async function addUserToHome(
  database: Database,
  userId: string,
  homeId: string,
): Promise<void> {
  await database
    .insertInto('memberships')
    .values({ userId, homeId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Ends the user's access to the home at once. The app needs every user to have a home. */
export function removeUserFromHome(
  database: Database,
  userId: string,
  homeId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const memberships = await transaction
      .selectFrom('memberships')
      .select('homeId')
      .where('userId', '=', userId)
      .forUpdate()
      .execute();
    if (!memberships.some((membership) => membership.homeId === homeId)) {
      throw new InvalidInputError('The user is not in this home');
    }
    if (memberships.length === 1) {
      throw new InvalidInputError(
        "This is the user's only home. Add another first, or disable the user",
      );
    }

    await transaction
      .deleteFrom('memberships')
      .where('userId', '=', userId)
      .where('homeId', '=', homeId)
      .execute();
    await transaction
      .insertInto('formerMemberships')
      .values({ userId, homeId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
