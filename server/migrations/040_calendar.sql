CREATE TABLE calendar_days (
    school_id uuid REFERENCES schools,
    date date,
    kind text NOT NULL CHECK (kind IN ('holiday', 'half_day')),
    label text NOT NULL DEFAULT '',
    dismissal_time time CHECK ((dismissal_time IS NOT NULL) = (kind = 'half_day')),
    PRIMARY KEY (school_id, date)
);

CREATE FUNCTION is_school_day(target_school_id uuid, target_date date) RETURNS boolean
LANGUAGE sql STABLE
RETURN (
    SELECT coalesce(calendar_days.kind = 'half_day', extract(isodow FROM target_date) = ANY (schools.weekdays))
    FROM schools
    LEFT JOIN calendar_days ON calendar_days.school_id = schools.id AND calendar_days.date = target_date
    WHERE schools.id = target_school_id
);
