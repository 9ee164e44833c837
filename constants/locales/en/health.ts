export const health = {
  title: 'Save to health app',
  needsAccess: 'Needs your permission on this device',
  denied: {
    title: 'Health access is off',
    appleHealth: {
      body: 'Your sessions are still saved in Brando. To copy them to Health, open it, tap your picture, then Apps, then Brando.',
      action: 'Open Health',
    },
    healthConnect: {
      body: 'Your sessions are still saved in Brando. To copy them to Health Connect, open it, tap App permissions, then Brando.',
      action: 'Open Health Connect',
    },
  },
  installRequired: {
    title: 'Health Connect is needed',
    body: 'Install or update Health Connect, then come back. Brando only adds your sessions to it and reads nothing.',
    action: 'Get Health Connect',
  },
  unavailable: {
    title: 'No health app on this device',
    body: 'Your sessions are still saved in Brando, and you can see them in Progress.',
  },
};
