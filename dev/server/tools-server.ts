import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { roleSchema } from '../../contract/roles';
import { createSession } from '../../server/src/session/queries';
import { html, type Html } from '../../src/utils/html';
import { DEV_PORTS, DEV_URLS } from '../addresses';
import type { MailInbox, ReceivedMail } from '../support/mail-inbox';
import type { Sample } from './sample/types';

function renderMail({ to, subject, text, receivedAt }: ReceivedMail): Html {
    return html`<article>
        <h2>${subject}</h2>
        <p>To ${to}, at ${receivedAt.toLocaleTimeString()}</p>
        <pre>${text}</pre>
    </article>`;
}

function renderInbox(mails: ReceivedMail[]): Html {
    return html`<!doctype html>
        <html lang="en">
            <title>Bellward mail inbox</title>
            <meta http-equiv="refresh" content="5" />
            <style>
                body {
                    font-family: system-ui;
                    max-width: 44rem;
                    margin: 2rem auto;
                    padding: 0 1rem;
                }
                article {
                    border-top: 1px solid #d4af37;
                }
                pre {
                    white-space: pre-wrap;
                }
            </style>
            <h1>Mail inbox (${mails.length})</h1>
            ${mails.toReversed().map(renderMail)}
        </html>`;
}

export async function startToolsServer(
    inbox: MailInbox,
    { school, logins }: Sample,
): Promise<void> {
    const app = express();
    app.get('/', (_request, response) => {
        response.send(renderInbox(inbox.mails).markup);
    });
    app.post(
        '/test-logins/:role',
        cors({ origin: DEV_URLS.appOrigins }),
        async (request, response) => {
            const { authId } = logins[roleSchema.parse(request.params.role)];
            response.json({ token: await createSession(school.context, authId, 'Test login') });
        },
    );
    await once(app.listen(DEV_PORTS.tools, '127.0.0.1'), 'listening');
}
