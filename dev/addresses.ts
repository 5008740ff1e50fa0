export const DEV_PORTS = { api: 4000, app: 8081, tools: 8025 };

export const DEV_URLS = {
    api: `http://localhost:${DEV_PORTS.api}`,
    app: `http://localhost:${DEV_PORTS.app}`,
    appOrigins: [`http://localhost:${DEV_PORTS.app}`, `http://127.0.0.1:${DEV_PORTS.app}`],
    /** The mail inbox and the test logins. */
    tools: `http://localhost:${DEV_PORTS.tools}`,
};
