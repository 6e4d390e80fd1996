/** E2E_PORT lets several checkouts run their tests at once. A run uses that port and the next. */
export const apiPort = Number(process.env.E2E_PORT ?? 8180);
export const appPort = apiPort + 1;

export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const appUrl = `http://127.0.0.1:${appPort}`;
