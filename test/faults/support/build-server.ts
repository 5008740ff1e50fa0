import { execSync } from 'node:child_process';

export default function buildServer() {
    execSync('npm run build --workspace server', { stdio: 'pipe' });
}
