import escapeXml from 'escape-html';
import { zipSync } from 'fflate';

const RELATIONSHIP_NAMESPACE =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

type CellValue = string | number;

export function buildZipFile(contentsByPath: Record<string, string | Buffer>): Buffer {
    const files = Object.entries(contentsByPath).map(([path, content]) => [
        path,
        Buffer.from(content),
    ]);
    return Buffer.from(zipSync(Object.fromEntries(files)));
}

function buildCellXml(value: CellValue, columnIndex: number, rowNumber: number): string {
    const address = String.fromCharCode('A'.charCodeAt(0) + columnIndex) + rowNumber;
    return typeof value === 'number'
        ? `<c r="${address}"><v>${value}</v></c>`
        : `<c r="${address}" t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
}

export function buildSheetXml(rows: CellValue[][]): string {
    const rowElements = rows.map((cells, rowIndex) => {
        const cellElements = cells.map((value, columnIndex) =>
            buildCellXml(value, columnIndex, rowIndex + 1),
        );
        return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
    });
    return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** A minimal workbook of at most 26 columns. */
export function buildXlsxFile(sheetXmlByName: Record<string, string>): Buffer {
    const sheets = Object.entries(sheetXmlByName).map(([name, xml], index) => ({
        name,
        xml,
        id: index + 1,
    }));
    const sheetElements = sheets.map(
        ({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
    );
    const relationships = sheets.map(
        ({ id }) =>
            `<Relationship Id="rId${id}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
    );
    return buildZipFile({
        'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
        'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
        ...Object.fromEntries(sheets.map(({ id, xml }) => [`xl/worksheets/sheet${id}.xml`, xml])),
    });
}
