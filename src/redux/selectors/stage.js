/** Which set of screens the app shows. */
export function selectStage({ session, device }) {
  if (!session._persist?.rehydrated) return 'starting';
  if (!session.user) return 'signedOut';
  if (device.openError) return 'opening';
  if (!device.isOpen) return 'starting';
  if (!session.entitlement) return 'unsubscribed';
  return device.hasPulled ? 'ready' : 'opening';
}
