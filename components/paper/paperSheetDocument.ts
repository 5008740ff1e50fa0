import { groupBy } from '../../contract/collections';
import type { PaperRow } from '../../contract/paper';
import { OPEN_STATUSES } from '../../contract/pickup-status';
import { getPickupStatusLabel } from '../../contract/status-labels';
import { joinDetails } from '../../contract/text';
import type { Formatters } from '../../src/utils/formatting';
import { html, type Html } from '../../src/utils/html';
import { formatPlan } from '../../src/utils/pickupLabels';

const HEAD = html`<title>Dismissal sheet</title>
    <style>
        @page {
            size: landscape;
            margin: 12mm;
        }
        body {
            font:
                10pt system-ui,
                sans-serif;
        }
        section + section {
            break-before: page;
        }
        h1 {
            font-size: 16pt;
            margin: 0;
        }
        table {
            width: 100%;
            border-collapse: collapse;
        }
        th,
        td {
            border: 1px solid;
            padding: 5pt;
            text-align: left;
            vertical-align: top;
        }
        .heading {
            border: 0;
            padding-left: 0;
        }
        .phone {
            white-space: nowrap;
        }
        tr {
            break-inside: avoid;
        }
    </style>`;

/** Without `bdi`, a right-to-left name or relation would reverse the groups of the phone number. */
function renderCollector({ name, relation, phone }: PaperRow['collectors'][number]): Html {
    return html`<div>
        <bdi>${name}</bdi> · <bdi>${relation}</bdi>
        <span class="phone">${phone ? `· ${phone}` : ''}</span>
    </div>`;
}

function renderRow(row: PaperRow, { formatTime }: Formatters): Html {
    const restriction =
        row.restrictedNames.length > 0
            ? `NEVER RELEASE TO ${row.restrictedNames.join(' or ')}`
            : '';
    return html`<tr>
        <th>${row.studentName}</th>
        <td>${joinDetails(formatPlan(row), row.clubName, formatTime(row.dismissalAt))}</td>
        <td>
            ${row.collectors.length > 0 ? row.collectors.map(renderCollector) : 'Nobody. Call the office.'}
            <strong>${restriction}</strong>
        </td>
        <td>
            ${OPEN_STATUSES.includes(row.status) ? '' : getPickupStatusLabel(row.status, row.outcome)}
        </td>
        <td></td>
        <td></td>
    </tr>`;
}

/** Each class starts a page. Its heading is in `thead`, which is repeated on its later pages. */
export function buildPaperSheetDocument(
    rows: PaperRow[],
    caption: string,
    formatters: Formatters,
): Html {
    const sections = [...groupBy(rows, ({ classLabel }) => classLabel ?? 'No class')].map(
        ([classLabel, classRows]) =>
            html`<section>
                <table>
                    <thead>
                        <tr>
                            <td colspan="6" class="heading">
                                <h1>${classLabel}</h1>
                                ${caption}. Check ID for anyone you do not know. Shred after use.
                            </td>
                        </tr>
                        <tr>
                            <th width="16%">Student</th>
                            <th width="19%">Plan</th>
                            <th>Who may collect</th>
                            <th width="16%">Collected by</th>
                            <th width="7%">Time</th>
                            <th width="7%">Staff</th>
                        </tr>
                    </thead>
                    ${classRows.map((row) => renderRow(row, formatters))}
                </table>
            </section>`,
    );
    return html`<!doctype html>
        <html lang="en">
            <meta charset="utf-8" />${HEAD}${sections}
        </html>`;
}
