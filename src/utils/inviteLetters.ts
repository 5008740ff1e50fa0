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
        <p class="school">${school.name}</p>
        <h1>Your invitation to Bellward</h1>
        <p>${invite.personName ? `Dear ${invite.personName},` : 'Hello,'}</p>
        <p>We use Bellward at dismissal. ${purpose}</p>
        <ol>
            <li>Open the Bellward app, or go to <strong>${invite.appUrl}</strong></li>
            <li>Sign in with the e-mail address that the school has for you.</li>
            <li>Enter this invite code:</li>
        </ol>
        <p class="code">${invite.code}</p>
        <p>The code works once, until ${expiry}. Please keep it to yourself.</p>
        <p>${school.officePhone ? `Questions? Call the office on ${school.officePhone}.` : ''}</p>
    </article>`;
}

/** One page for each invite. */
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
                .school {
                    border-bottom: 2px solid ${colors.gold};
                    font-weight: 800;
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
            ${invites.map((invite) => renderLetter(school, invite))}
        </html>`;
}
