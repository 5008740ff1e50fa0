import { readFileSync, writeFileSync } from 'node:fs';
import { API_PAGE_FILE, replaceRouteTable } from './api-table';

void replaceRouteTable(readFileSync(API_PAGE_FILE, 'utf8')).then((page) =>
    writeFileSync(API_PAGE_FILE, page),
);
