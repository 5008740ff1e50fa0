-- A trigger, because profiles, fetcher forms, the office and roster imports all rename people.
CREATE FUNCTION record_custody_matches() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
    UPDATE custody_restrictions custody
    SET matched_ids = custody.matched_ids || OLD.id
    FROM students
    WHERE students.id = custody.student_id
        AND students.school_id = OLD.school_id
        AND custody.lifted_at IS NULL
        AND OLD.id <> ALL (custody.matched_ids)
        AND is_name_match(custody.name_words, OLD.name_words);
    RETURN NULL;
END
$$;

CREATE TRIGGER record_custody_matches AFTER UPDATE OF name ON users
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION record_custody_matches();

CREATE TRIGGER record_custody_matches AFTER UPDATE OF name ON fetchers
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION record_custody_matches();
