-- Checklist steps for which the school has said that it has nothing to enter.
CREATE TABLE skipped_setup_steps (
    school_id uuid REFERENCES schools,
    step text CHECK (step IN ('calendar', 'routes')),
    PRIMARY KEY (school_id, step)
);
