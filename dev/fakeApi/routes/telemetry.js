// Tests read the reports from the request log.
function acceptReport() {
  return { status: 204 };
}

export const telemetryRoutes = {
  'POST /diagnostics': { access: 'account', handle: acceptReport },
  'POST /usage-events': { access: 'account', handle: acceptReport },
};
