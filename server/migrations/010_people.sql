-- Lower case without accents, apostrophes or invisible characters. NFKD does not decompose the Latin
-- letters listed here, and lower() leaves Greek and Cyrillic alone in the C locale.
CREATE FUNCTION fold_name(person_name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(
    translate(
        regexp_replace(
            lower(normalize(person_name, NFKD)),
            '[\u0300-\u036f\u064b-\u065f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\u02bc\u2018\u2019'']', '', 'g'
        ),
        'ØøŁłĐđıÆŒςΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯІЄ',
        'oollddiæœσαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюяіє'
    ),
    'ß', 'ss'
);

-- Spellings of one name give the same words.
CREATE FUNCTION split_name_words(person_name text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(
    regexp_split_to_array(fold_name(person_name), '[[:space:][:punct:]\u00b7\u2010-\u2015\u30fb]+'),
    ''
);

CREATE TABLE schools (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    timezone text NOT NULL,
    platform_school_id text,
    dismissal_time time NOT NULL,
    -- ISO weekdays: Monday is 1.
    weekdays smallint[] NOT NULL CHECK (weekdays <@ '{1,2,3,4,5,6,7}'),
    office_phone text,
    change_cutoff_time time,
    late_after_minutes integer NOT NULL DEFAULT 30 CHECK (late_after_minutes > 0)
);

CREATE TABLE photos (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    jpeg bytea NOT NULL,
    created_at timestamptz NOT NULL,
    -- When it became a person's photo. Null while its form has not been saved.
    attached_at timestamptz
);
CREATE INDEX ON photos (created_at) WHERE attached_at IS NULL;

CREATE FUNCTION build_photo_url(photo_id uuid) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '/photos/' || photo_id::text;

-- One sign-in. Its id is the API's authId.
CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    name text,
    phone text
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    device_name text NOT NULL,
    push_token text,
    biometric_enabled boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (auth_id);
CREATE INDEX ON sessions (expires_at);

-- One person in one school and role. auth_id is null until they redeem an invite.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_id uuid REFERENCES accounts ON DELETE SET NULL,
    school_id uuid NOT NULL REFERENCES schools,
    role text NOT NULL CHECK (role IN ('guardian', 'staff', 'admin', 'driver')),
    name text NOT NULL,
    name_words text[] NOT NULL GENERATED ALWAYS AS (split_name_words(name)) STORED,
    -- The address on the school's roster, which may differ from the account's.
    email text,
    phone text,
    photo_id uuid REFERENCES photos ON DELETE SET NULL,
    platform_user_id text,
    active boolean NOT NULL DEFAULT true,
    shares_phone boolean NOT NULL DEFAULT false,
    is_listed boolean NOT NULL DEFAULT false,
    deletion_requested_at timestamptz,
    erased_at timestamptz,
    UNIQUE (auth_id, school_id, role)
);
CREATE INDEX ON users (school_id, role);
CREATE INDEX ON users (photo_id);

ALTER TABLE photos ADD COLUMN uploaded_by uuid REFERENCES users;
CREATE INDEX ON photos (uploaded_by);

-- rate-limiter-flexible dictates these columns.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);
