-- Staff, admins and drivers whom a restriction has matched through any user of their sign-in at that
-- school. Stored, because every request reads it and name matching is too slow for that.
CREATE TABLE employee_custody_matches (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    restriction_id uuid REFERENCES custody_restrictions ON DELETE CASCADE,
    PRIMARY KEY (user_id, restriction_id)
);

-- The one rule for which employee must leave which student to a colleague.
CREATE VIEW restricted_employees AS
SELECT matches.user_id, custody.student_id
FROM employee_custody_matches matches
JOIN custody_restrictions custody ON custody.id = matches.restriction_id AND custody.lifted_at IS NULL;

CREATE VIEW current_employee_matches AS
SELECT employee.id AS user_id, custody.id AS restriction_id, employee.auth_id
FROM custody_restrictions custody
JOIN students ON students.id = custody.student_id
JOIN users person ON person.school_id = students.school_id
JOIN users employee ON employee.auth_id = person.auth_id AND employee.school_id = person.school_id
WHERE custody.lifted_at IS NULL
    AND employee.role <> 'guardian'
    AND is_custody_match(custody, person.id, person.name_words);

CREATE FUNCTION record_employee_matches() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
    IF TG_TABLE_NAME = 'users' THEN
        INSERT INTO employee_custody_matches
        SELECT user_id, restriction_id FROM current_employee_matches WHERE auth_id = NEW.auth_id
        ON CONFLICT DO NOTHING;
    ELSE
        INSERT INTO employee_custody_matches
        SELECT user_id, restriction_id FROM current_employee_matches WHERE restriction_id = NEW.id
        ON CONFLICT DO NOTHING;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER record_employee_matches AFTER INSERT OR UPDATE OF auth_id, name ON users
FOR EACH ROW WHEN (NEW.auth_id IS NOT NULL) EXECUTE FUNCTION record_employee_matches();

CREATE TRIGGER record_employee_matches AFTER INSERT ON custody_restrictions
FOR EACH ROW EXECUTE FUNCTION record_employee_matches();
