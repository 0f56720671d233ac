function getHealth() {
  return { body: { status: 'ok' } };
}

function getPlatformSettings({ state }) {
  return { body: state.platformSettings };
}

export const platformRoutes = {
  'GET /health': { access: 'public', handle: getHealth },
  'GET /platform-settings': { access: 'public', handle: getPlatformSettings },
};
