CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    pro_unlocked boolean DEFAULT false NOT NULL,
    cloud_expires_at timestamp with time zone,
    last_stamp bigint,
    stored_bytes bigint DEFAULT 0 NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.attempts (
    subject_hash text NOT NULL,
    kind text NOT NULL,
    count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.records (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    device_id uuid NOT NULL,
    stamp bigint NOT NULL,
    updated_at bigint NOT NULL,
    format integer NOT NULL,
    bytes integer NOT NULL,
    deleted boolean NOT NULL,
    type text NOT NULL,
    seen text NOT NULL,
    data text NOT NULL
);
CREATE TABLE public.reset_codes (
    account_id uuid NOT NULL,
    code_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.stamp_ranges (
    account_id uuid NOT NULL,
    first_stamp bigint NOT NULL,
    last_stamp bigint NOT NULL
);
CREATE TABLE public.tokens (
    refresh_hash text NOT NULL,
    access_hash text NOT NULL,
    predecessor_hash text,
    account_id uuid NOT NULL,
    sign_in_id uuid DEFAULT gen_random_uuid() NOT NULL,
    access_expires_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'f314932f2ecf55ab4e0f3244d076ba1e8d7cb96e7f8cb9c4e5c6f458ce709d23', 1799351062725);
INSERT INTO public.accounts VALUES ('9fcaabb7-1b08-48ed-b396-cd1ec4bf93cc', 'nimal@example.test', '$argon2id$v=19$m=19456,t=2,p=1$M8klhzt808zanl6921xeqg$AFTjnykEWV+lzTMtsBvRiG6y5sYrTUYixo1zRB6vsYE', true, '2200-01-01 00:00:00+00', 1799351363219789, 535, '2027-01-07 19:49:23.176584+00');
INSERT INTO public.attempts VALUES ('EsoXtJryKJQ28wPgFmAwoh5SXSZuIJJnQzgBqP1AcaA', 'address', 1, '2027-01-07 20:04:23.139999+00');
INSERT INTO public.records VALUES ('9fcaabb7-1b08-48ed-b396-cd1ec4bf93cc', 'bbbbbbbb-0000-4000-8000-000000000000', 'aaaaaaaa-0000-4000-8000-000000000000', 1799351363219788, 1800000000000, 1, 268, false, 'customer', '{"aaaaaaaa-0000-4000-8000-000000000000":1800000000000}', '{"name":"නිමල්\u0000"}');
INSERT INTO public.records VALUES ('9fcaabb7-1b08-48ed-b396-cd1ec4bf93cc', 'bbbbbbbb-0000-4000-8000-000000000000', 'aaaaaaaa-0000-4000-8000-000000000000', 1799351363219789, 1800000000000, 1, 267, true, 'payment', '{"aaaaaaaa-0000-4000-8000-000000000000":1800000000000}', '{"amount":150000,"method":"cash"}');
INSERT INTO public.stamp_ranges VALUES ('9fcaabb7-1b08-48ed-b396-cd1ec4bf93cc', 1799351363219788, 1799351363219789);
INSERT INTO public.tokens VALUES ('pmGDMGKsgNTysfwxdXoISqlVM3V07-3_S4XqL43WKyw', 'qQ7dyFAIqUE4ID-fpZ_0rzyZs52EyjsTFkfbNli6hWY', NULL, '9fcaabb7-1b08-48ed-b396-cd1ec4bf93cc', '921f2fb7-57d8-4008-8393-0d614a74cec7', '2027-01-07 20:49:23.176584+00', '2027-07-06 19:49:23.176584+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_unique UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_subject_hash_kind_pk PRIMARY KEY (subject_hash, kind);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_account_id_type_id_pk PRIMARY KEY (account_id, type, id);
ALTER TABLE ONLY public.reset_codes
    ADD CONSTRAINT reset_codes_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.stamp_ranges
    ADD CONSTRAINT stamp_ranges_account_id_last_stamp_pk PRIMARY KEY (account_id, last_stamp);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_access_hash_unique UNIQUE (access_hash);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (refresh_hash);
CREATE UNIQUE INDEX records_account_id_stamp_index ON public.records USING btree (account_id, stamp) WHERE (stamp > 0);
CREATE INDEX tokens_account_id_index ON public.tokens USING btree (account_id);
CREATE INDEX tokens_expires_at_index ON public.tokens USING btree (expires_at);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reset_codes
    ADD CONSTRAINT reset_codes_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.stamp_ranges
    ADD CONSTRAINT stamp_ranges_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
