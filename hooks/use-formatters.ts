import { getFormatters, type Formatters } from '../src/utils/formatting';
import { useIdentity } from './use-identity';

export function useFormatters(): Formatters {
    return getFormatters(useIdentity().school.timezone);
}
