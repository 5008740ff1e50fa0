import type { Feature } from './feature';
import { attendanceFeature } from './attendance';
import { authFeature } from './auth';
import { busRoutesFeature } from './bus-routes';
import { carLineFeature } from './car-line';
import { classesFeature } from './classes';
import { custodyFeature } from './custody';
import { dayClosingFeature } from './day-closing';
import { emergenciesFeature } from './emergencies';
import { erasureFeature } from './erasure';
import { fetchersFeature } from './fetchers';
import { healthFeature } from './health';
import { invitesFeature } from './invites';
import { mailFeature } from './mail';
import { messagesFeature } from './messages';
import { noticesFeature } from './notices';
import { notificationsFeature } from './notifications';
import { paperFeature } from './paper';
import { passesFeature } from './passes';
import { peopleFeature } from './people';
import { photosFeature } from './photos';
import { pickupsFeature } from './pickups';
import { plansFeature } from './plans';
import { profileFeature } from './profile';
import { recordFeature } from './record';
import { rosterImportFeature } from './roster-import';
import { runsFeature } from './runs';
import { schoolFeature } from './school';
import { securityFeature } from './security';
import { sessionFeature } from './session';
import { studentsFeature } from './students';
import { teamsFeature } from './teams';
import { verificationFeature } from './verification';
import { wardsFeature } from './wards';

/** At start-up, sweeps run once in this order. */
export const features: Feature[] = [
    healthFeature,
    securityFeature,
    mailFeature,
    sessionFeature,
    pickupsFeature,
    authFeature,
    profileFeature,
    invitesFeature,
    erasureFeature,
    peopleFeature,
    studentsFeature,
    classesFeature,
    teamsFeature,
    photosFeature,
    custodyFeature,
    schoolFeature,
    rosterImportFeature,
    wardsFeature,
    fetchersFeature,
    plansFeature,
    attendanceFeature,
    carLineFeature,
    passesFeature,
    verificationFeature,
    emergenciesFeature,
    busRoutesFeature,
    runsFeature,
    notificationsFeature,
    messagesFeature,
    noticesFeature,
    dayClosingFeature,
    paperFeature,
    recordFeature,
];
