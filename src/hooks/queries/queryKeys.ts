/** The first element of every query key. A write invalidates the roots that it changes. */
export type QueryRoot =
  | 'content'
  | 'cleanses'
  | 'meals'
  | 'workouts'
  | 'water'
  | 'weights'
  | 'checkIns'
  | 'statistics'
  | 'favourites'
  | 'fruitFacts'
  | 'grocery'
  | 'plan'
  | 'foodPreferences'
  | 'reminders';

type QueryKeyPart = string | number | null;

export function createQueryKey(root: QueryRoot, ...parts: QueryKeyPart[]): QueryKeyPart[] {
  return [root, ...parts];
}
