import { waitingRoom } from '@pontiva/database/waiting-room';

/**
 * Runs one `read` for a lab at a time, and lets all who ask meanwhile share the next. Nobody gets
 * a result that was begun before they asked, so none is stale.
 */
export function sharedWithinLab<Context extends { lab: { id: string } }, Result>(
  read: (context: Context) => Promise<Result>,
): (context: Context) => Promise<Result> {
  const oneAtATime = waitingRoom(1);
  const coming = new Map<string, { latest: Context; result?: Promise<Result> }>();
  return (context) => {
    const labId = context.lab.id;
    const group = coming.get(labId) ?? { latest: context };
    group.latest = context;
    coming.set(labId, group);
    return oneAtATime(labId, () => {
      if (!group.result) coming.delete(labId);
      return (group.result ??= read(group.latest));
    });
  };
}
