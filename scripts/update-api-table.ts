import { readFileSync, writeFileSync } from 'node:fs';
import { API_PAGE_FILE, replaceRouteTable } from './api-table';

writeFileSync(API_PAGE_FILE, replaceRouteTable(readFileSync(API_PAGE_FILE, 'utf8')));
