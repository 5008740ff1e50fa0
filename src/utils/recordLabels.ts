import type { Choice } from '../../components/ui/ChoiceList';
import type { SchoolClass } from '../../contract/classes';
import type { SchoolPerson, StaffMember } from '../../contract/people';
import type { LinkedGuardian, Student } from '../../contract/students';
import { formatNames } from '../../contract/text';
import { ROLE_LABELS } from './roleLabels';

export function toStaffChoice({ id, name, role }: StaffMember): Choice {
    return { value: id, title: name, subtitle: ROLE_LABELS[role] };
}

export function toClassChoice({ id, label, teachers }: SchoolClass): Choice {
    return { value: id, title: label, subtitle: formatNames(teachers) };
}

export function toStudentChoice({
    id,
    name,
    classLabel,
}: Pick<Student, 'id' | 'name' | 'classLabel'>): Choice {
    return { value: id, title: name, subtitle: classLabel };
}

export function toGuardianChoice({ guardianId, name, relation }: LinkedGuardian): Choice {
    return { value: guardianId, title: name, subtitle: relation };
}

/** "Staff", or "Guardian of Maya Okafor and Leo Okafor". */
export function describePerson({ role, wards }: SchoolPerson): string {
    return wards.length > 0 ? `${ROLE_LABELS[role]} of ${formatNames(wards)}` : ROLE_LABELS[role];
}
