import { expect } from 'vitest';
import { emergenciesEndpoints, type Emergency } from '../../../../contract/emergencies';
import { ApiError } from '../../../../contract/errors';
import { plansEndpoints } from '../../../../contract/plans';
import {
    verificationEndpoints,
    type MatchCard,
    type VerificationResult,
} from '../../../../contract/verification';
import type { Person } from '../../../../dev/support/school-builder';
import { markAbsent, undoLastMove } from '../../../support/attendance-scenarios';
import * as gate from '../../../support/gate-scenarios';
import { TEST_DATE } from '../../../support/test-clock';
import {
    APPROVER_BY_FETCHER,
    isFetcher,
    STUDENTS,
    type Action,
    type HolderName,
    type StudentName,
} from './actions';
import { GateModel, type ModelCard, type ModelPass } from './gate-model';
import type { ModelSchool } from './model-school';

type IssuedPass = ModelPass & { present: (staff: Person) => Promise<VerificationResult> };

/** Sends each action to the real API and, where the server accepts it, applies it to the model. */
export class ActionRunner {
    readonly collectorKinds: string[] = [];
    private readonly model = new GateModel();
    private readonly cards: (ModelCard & { matchCard: MatchCard })[] = [];
    private readonly passes = new Map<HolderName, IssuedPass>();
    private readonly emergencies = new Map<StudentName, Emergency>();
    private readonly real: ModelSchool;

    constructor(real: ModelSchool) {
        this.real = real;
    }

    async runActions(actions: Action[]) {
        for (const action of actions) {
            try {
                await this[action.type](action as never);
            } catch (error) {
                if (!(error instanceof ApiError) || error.code === 'internal') throw error;
            }
        }
        const expectedNames = STUDENTS.filter((name) => this.model.students[name].hasLeft);
        expect(await this.real.listReleasedNames()).toEqual(expectedNames);
    }

    private async arrange(action: Action<'arrange'>) {
        await this.real.guardians[action.guardian].call(plansEndpoints.arrangePickup, {
            studentIds: [this.real.students[action.student].id],
            date: TEST_DATE,
            mode: action.fetcher ? 'fetcher' : 'guardian',
            fetcherId: action.fetcher && this.real.fetcherIds[action.fetcher],
        });
        this.model.students[action.student].arrangement = action;
    }

    private async restrict({ student, person, kind }: Action<'restrict'>) {
        const guardian = Object.values(this.real.guardians).find(({ name }) => name === person);
        await gate.restrictPerson(
            this.real.school,
            this.real.students[student],
            guardian ?? { name: person },
            guardian ? kind : 'barred',
        );
        this.model.students[student].restrictedNames.add(person);
    }

    private async raiseEmergency(action: Action<'raiseEmergency'>) {
        const emergency = await gate.raiseEmergency(
            this.real.staff['No team'],
            this.real.students[action.student],
            {
                fetcherName: action.person,
                excludedGuardianIds: action.excluded
                    ? [this.real.guardians[action.excluded].id]
                    : [],
            },
        );
        this.emergencies.set(action.student, emergency);
        this.model.students[action.student].emergency = action;
    }

    private async withdrawEmergency({ student }: Action<'withdrawEmergency'>) {
        const emergencyId = this.emergencies.get(student)?.id;
        if (!emergencyId) return;
        await this.real.admin.call(emergenciesEndpoints.withdrawEmergency, { emergencyId });
        this.model.students[student].emergency = undefined;
    }

    private async releaseEmergency({ student, staff }: Action<'releaseEmergency'>) {
        const emergency = this.emergencies.get(student);
        if (!emergency) return;
        await gate.releaseEmergency(this.real.staff[staff], emergency);
        if (!(await this.real.hasNewRelease(student))) return;
        expect(this.model.listEmergencyViolations(student, staff)).toEqual([]);
        this.recordDeparture(student, 'emergency');
    }

    private async scan({ staff, holder }: Action<'scan'>) {
        const pass = this.passes.get(holder) ?? (await this.issuePass(holder));
        this.passes.set(holder, pass);
        const result = await pass.present(this.real.staff[staff]);
        // A rejected pass is tried once more, and then replaced.
        if (pass.isRejected) this.passes.delete(holder);
        if (result.outcome === 'refused') return;
        const names = result.card.wards
            .filter(({ refusal }) => !refusal)
            .map(({ studentName }) => studentName as StudentName);
        expect(names.filter((name) => !this.model.mayCollect(name, holder))).toEqual([]);
        this.cards.unshift({
            pass,
            staff,
            ageMinutes: 0,
            students: new Set(names),
            matchCard: result.card,
        });
    }

    private async release({ cardAge, onlyStudent }: Action<'release'>) {
        const card = this.cards[cardAge];
        if (!card) return;
        const choice = onlyStudent && { pickupIds: [this.real.students[onlyStudent].pickupId] };
        await gate.releaseCard(this.real.staff[card.staff], card.matchCard, {
            ...choice,
            earlySignOutReason: 'Unwell',
        });
        for (const student of STUDENTS) {
            if (!(await this.real.hasNewRelease(student))) continue;
            expect(this.model.listReleaseViolations(student, card)).toEqual([]);
            this.recordDeparture(student, card.matchCard.holder.kind);
        }
    }

    private async reject({ cardAge, reason }: Action<'reject'>) {
        const card = this.cards[cardAge];
        if (!card) return;
        const { verificationId } = card.matchCard;
        await this.real.staff[card.staff].call(verificationEndpoints.rejectVerification, {
            verificationId,
            reason,
        });
        card.students.clear();
        card.pass.isRejected ||= reason === 'not_this_person';
    }

    private async markAbsent({ student }: Action<'markAbsent'>) {
        await markAbsent(this.real.admin, this.real.students[student].pickupId);
        this.closeCards(student);
    }

    private async undo({ student }: Action<'undo'>) {
        if (!this.model.students[student].hasLeft) return;
        await undoLastMove(this.real.admin, this.real.students[student].pickupId);
        this.model.students[student].hasLeft = false;
    }

    private async wait({ minutes }: Action<'wait'>) {
        this.real.clock.advanceSeconds(minutes * 60);
        for (const card of this.cards) card.ageMinutes += minutes;
    }

    private async issuePass(holder: HolderName): Promise<IssuedPass> {
        if (isFetcher(holder)) {
            const issuer = this.real.guardians[APPROVER_BY_FETCHER[holder]];
            const { code } = await gate.issueSharedPass(issuer, this.real.fetcherIds[holder]);
            return { holder, isRejected: false, present: (staff) => gate.verifyQr(staff, code) };
        }
        const { pin } = await gate.issuePass(this.real.guardians[holder]);
        return { holder, isRejected: false, present: (staff) => gate.verifyPin(staff, pin) };
    }

    private closeCards(student: StudentName) {
        for (const card of this.cards) card.students.delete(student);
    }

    private recordDeparture(student: StudentName, collectorKind: string) {
        this.model.students[student].hasLeft = true;
        this.closeCards(student);
        this.collectorKinds.push(collectorKind);
    }
}
