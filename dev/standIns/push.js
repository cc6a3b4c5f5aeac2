export function createFakePush() {
  const registered = [];
  return {
    registered,
    register: async (api, installationId) => void registered.push(installationId),
  };
}
