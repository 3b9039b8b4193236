export const WARNED_RECORDS_SQL = `
-- Copies of the rows that carry a warning. A migration that alters a table must alter its copy.
create table warned_persons (like persons including indexes);
create table warned_alternate_names (like alternate_names including indexes);
create table warned_vehicles (like vehicles including indexes);
create table warned_properties (like properties including indexes);

create temporary table carriers on commit drop as
  select record_type as type, record_id collate "default" as id from warnings
  union
  select to_type, to_id from involvements, warnings
  where (from_id, from_type) = (record_id, record_type) and record_type = 'person'
    and to_type <> 'person'
  union
  select from_type, from_id from involvements, warnings
  where (to_id, to_type) = (record_id, record_type) and record_type = 'person'
    and from_type <> 'person';
analyze carriers;

insert into warned_persons
  select * from persons where id in (select id from carriers where type = 'person');
insert into warned_alternate_names
  select * from alternate_names where person_id in (select id from carriers where type = 'person');
insert into warned_vehicles
  select * from vehicles where id in (select id from carriers where type = 'vehicle');
insert into warned_properties
  select * from properties where id in (select id from carriers where type = 'property');
`;
