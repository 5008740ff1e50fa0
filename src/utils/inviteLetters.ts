import type { IssuedInvite } from '../../contract/invites';
import type { School } from '../../contract/session';
import { colors } from '../theme';
import { getFormatters } from './formatting';
import { html, type Html } from './html';

function renderLetter(school: School, invite: IssuedInvite): Html {
    const expiry = getFormatters(school.timezone).formatDateTime(invite.expiresAt);
    const purpose =
        invite.role === 'guardian'
            ? 'It holds your pickup pass, lets you say who collects your child, and tells you the moment they leave school.'
            : 'It shows who takes each child home today, and records every hand-over.';
    return html`<article>
        <header><strong>${school.name}</strong><span>${invite.wardLabel ?? ''}</span></header>
        <h1>Your invitation to Bellward</h1>
        <p>${invite.personName ? `Dear ${invite.personName},` : 'Hello,'}</p>
        <p>We use Bellward at dismissal. ${purpose}</p>
        <ol>
            <li>Open the Bellward app, or go to <strong>${invite.appUrl}</strong></li>
            <li>Sign in with your e-mail address. If the school has one for you, use that one.</li>
            <li>Enter this invite code:</li>
        </ol>
        <p class="code">${invite.code}</p>
        <p>The code works once, until ${expiry}. Please keep it to yourself.</p>
        <p>${school.officePhone ? `Questions? Call the office on ${school.officePhone}.` : ''}</p>
    </article>`;
}

function compareWards(first: IssuedInvite, second: IssuedInvite): number {
    return (first.wardLabel ?? '').localeCompare(second.wardLabel ?? '', undefined, {
        numeric: true,
    });
}

/** One page for each invite, in class order, so that the stack can be handed to teachers. */
export function renderInviteLetters(school: School, invites: IssuedInvite[]): Html {
    return html`<!doctype html>
        <html lang="en">
            <meta charset="utf-8" />
            <title>Bellward invitations</title>
            <style>
                body {
                    font:
                        13pt/1.5 system-ui,
                        sans-serif;
                    color: ${colors.navy};
                }
                article {
                    padding: 15mm;
                }
                article + article {
                    break-before: page;
                }
                header {
                    display: flex;
                    justify-content: space-between;
                    gap: 10mm;
                    border-bottom: 2px solid ${colors.gold};
                }
                .code {
                    padding: 8mm;
                    border: 2px solid ${colors.gold};
                    border-radius: 16px;
                    font:
                        700 28pt ui-monospace,
                        monospace;
                    text-align: center;
                }
            </style>
            ${[...invites].sort(compareWards).map((invite) => renderLetter(school, invite))}
        </html>`;
}
