-- A device database of format version 1, with one fictional service in To send.
-- Never edit this file: every later release must open it and send the service.

CREATE TABLE services (
  local_id TEXT PRIMARY KEY,
  home_id TEXT NOT NULL,
  remote_id TEXT UNIQUE,
  reference TEXT,
  status TEXT NOT NULL,
  current_step TEXT NOT NULL,
  display_name TEXT NOT NULL,
  search_text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  sent_at TEXT
) STRICT;
CREATE INDEX services_by_status ON services (status);
CREATE TABLE drafts (
  local_id TEXT PRIMARY KEY REFERENCES services ON DELETE CASCADE,
  errors TEXT NOT NULL DEFAULT '[]',
  conflict_remote_id TEXT,
  base_version INTEGER,
  base_content TEXT,
  form_history TEXT,
  draft TEXT NOT NULL
) STRICT;
CREATE TABLE submissions (
  sequence INTEGER PRIMARY KEY,
  local_id TEXT NOT NULL UNIQUE REFERENCES drafts ON DELETE CASCADE,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at TEXT,
  last_failure TEXT,
  is_outcome_unknown INTEGER NOT NULL DEFAULT 0,
  payload TEXT NOT NULL
) STRICT;
CREATE TABLE media (
  id TEXT PRIMARY KEY,
  local_id TEXT NOT NULL REFERENCES drafts ON DELETE CASCADE,
  bytes BLOB NOT NULL
) STRICT;
CREATE INDEX media_by_service ON media (local_id);
CREATE TABLE uploads (
  media_id TEXT PRIMARY KEY REFERENCES media ON DELETE CASCADE,
  remote_key TEXT NOT NULL
) STRICT;
CREATE TABLE access_log (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  is_sealed INTEGER NOT NULL DEFAULT 0,
  entry TEXT NOT NULL
) STRICT;
CREATE TABLE rule_sets (
  home_id TEXT PRIMARY KEY,
  rule_set TEXT NOT NULL
) STRICT;
CREATE TABLE schedules (
  home_id TEXT PRIMARY KEY,
  items TEXT NOT NULL,
  last_date TEXT NOT NULL,
  fetched_at TEXT NOT NULL
) STRICT;
CREATE TABLE office_services (
  remote_id TEXT PRIMARY KEY,
  local_id TEXT NOT NULL,
  home_id TEXT NOT NULL,
  reference TEXT NOT NULL,
  deceased_name TEXT NOT NULL,
  search_text TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  fetched_at TEXT NOT NULL
) STRICT;
CREATE INDEX office_services_by_update ON office_services (home_id, updated_at DESC);
CREATE TABLE office_copies (
  remote_id TEXT PRIMARY KEY,
  home_id TEXT NOT NULL,
  version INTEGER NOT NULL,
  used_at TEXT NOT NULL,
  office_copy TEXT NOT NULL
) STRICT;
CREATE INDEX services_by_home_status ON services (home_id, status, updated_at DESC);

INSERT INTO services VALUES ('0945d8f8-538b-4bd1-8dc5-157f949f19da', '5d0c8e0a-6f0b-4c53-9a51-0d7d3c1f2b64', NULL, NULL, 'to_send', 'summary', 'Rosa Bellini', 'rosabellini ', '2027-01-08T03:00:00.000Z', '2027-01-08T03:00:00.000Z', NULL);
INSERT INTO drafts VALUES ('0945d8f8-538b-4bd1-8dc5-157f949f19da', '[]', NULL, NULL, NULL, NULL, '{"fields":{"principal.firstName":"Marco","principal.lastName":"Ferrante","principal.relationship":"child","principal.taxCode":"FRRMRC62L02L424N","principal.hasNoTaxCode":false,"principal.birthDate":"02/07/1962","principal.birthPlace":"","principal.phone":"+393400000001","principal.email":"","principal.address":"Via del Monte 7, Trieste","principal.idDoc.type":null,"principal.idDoc.number":"","principal.idDoc.issuer":"","principal.idDoc.issueDate":"","principal.idDoc.expiryDate":"","principal.idDoc.source":"manual","principal.isNearestRelative":false,"deceased.firstName":"Rosa","deceased.lastName":"Bellini","deceased.taxCode":"BLLRSO31C54G778E","deceased.hasNoTaxCode":false,"deceased.sex":"F","deceased.birthDate":"14/03/1931","deceased.birthPlace":"Pola","deceased.citizenship":"","deceased.residence":"","deceased.maritalStatus":null,"deceased.spouseName":"","deceased.idDoc.type":null,"deceased.idDoc.number":"","deceased.idDoc.issuer":"","deceased.idDoc.issueDate":"","deceased.idDoc.expiryDate":"","deceased.idDoc.source":"manual","death.dateTime":{"date":"07/01/2027","time":"22:40"},"death.placeType":"home","death.place":"","death.causeCategory":"natural","death.doctor":"","funeral.dateTime":{"date":"","time":""},"funeral.ceremonyPlace":"","funeral.disposition":"burial","funeral.cemetery":"","funeral.burialType":null,"funeral.crematorium":"","funeral.ashesDestination":null,"funeral.transferDateTime":{"date":"","time":""},"funeral.transferDestination":""},"procedures":[],"familyMembers":[],"signatures":[{"id":"7bcaca44-3eee-4d50-b9e5-02fe2a752b0c","sha256":"6b7fa434f92a8b80aab02d9bf1a12e49ffcae424e4013a1c4f68b67e3d2bbcd0","remoteKey":null,"signerType":"principal","signerId":"principal","signedAt":"2027-01-08T03:00:00.000Z","statement":"I appoint Onoranze Funebri Adriatica to arrange the funeral and burial of Rosa Bellini and to submit and collect the necessary papers for me. I am entitled to give this mandate. I have read the summary and, to my knowledge, it is correct. I have received the privacy notice.","language":"en","facts":{"signer":"Marco Ferrante","hasCremationParagraph":false,"deceased":"Rosa Bellini","disposition":"burial"}}],"photo":null}');
INSERT INTO submissions VALUES (1, '0945d8f8-538b-4bd1-8dc5-157f949f19da', 1, '2027-01-08T03:01:00.000Z', 'network', 0, '{"submissionId":"0fea2ab0-245d-48b2-92ac-807418f44a58","localId":"0945d8f8-538b-4bd1-8dc5-157f949f19da","remoteId":null,"baseVersion":null,"submittedAt":"2027-01-08T03:00:00.000Z","content":{"principal":{"firstName":"Marco","lastName":"Ferrante","taxCode":"FRRMRC62L02L424N","hasNoTaxCode":false,"birthDate":"1962-07-02","birthPlace":"","idDoc":{"type":null,"number":"","issuer":"","issueDate":null,"expiryDate":null,"source":"manual"},"relationship":"child","phone":"+393400000001","email":"","address":"Via del Monte 7, Trieste","isNearestRelative":false},"deceased":{"firstName":"Rosa","lastName":"Bellini","taxCode":"BLLRSO31C54G778E","hasNoTaxCode":false,"birthDate":"1931-03-14","birthPlace":"Pola","idDoc":{"type":null,"number":"","issuer":"","issueDate":null,"expiryDate":null,"source":"manual"},"sex":"F","citizenship":"","residence":"","maritalStatus":null,"spouseName":""},"death":{"dateTime":"2027-01-07T21:40:00.000Z","placeType":"home","place":"","causeCategory":"natural","doctor":""},"funeral":{"dateTime":null,"ceremonyPlace":"","disposition":"burial","cemetery":"","burialType":null,"crematorium":"","ashesDestination":null,"transferDateTime":null,"transferDestination":""},"procedures":[{"code":"istat_form","label":"Scheda ISTAT","state":"todo","isStateSetByUser":false,"note":""},{"code":"necroscopy_certificate","label":"Certificato necroscopico","state":"todo","isStateSetByUser":false,"note":""},{"code":"death_declaration","label":"Denuncia di morte","state":"todo","isStateSetByUser":false,"note":""},{"code":"facility_notice","label":"Avviso di morte","state":"not_needed","isStateSetByUser":false,"note":""},{"code":"prosecutor_clearance","label":"Nulla osta della Procura","state":"not_needed","isStateSetByUser":false,"note":""},{"code":"burial_permit","label":"Autorizzazione alla sepoltura","state":"todo","isStateSetByUser":false,"note":""},{"code":"grave_assignment","label":"Assegnazione fossa o loculo","state":"todo","isStateSetByUser":false,"note":""},{"code":"cremation_wish","label":"Volontà di cremazione","state":"not_needed","isStateSetByUser":false,"note":""},{"code":"cremation_certificate","label":"Certificato medico per cremazione","state":"not_needed","isStateSetByUser":false,"note":""},{"code":"cremation_permit","label":"Autorizzazione alla cremazione","state":"not_needed","isStateSetByUser":false,"note":""},{"code":"ashes_destination","label":"Pratica destinazione ceneri","state":"not_needed","isStateSetByUser":false,"note":""},{"code":"ceremony_booking","label":"Accordi per la cerimonia","state":"todo","isStateSetByUser":false,"note":""},{"code":"cemetery_notice","label":"Avviso al cimitero","state":"todo","isStateSetByUser":false,"note":""},{"code":"crematorium_booking","label":"Prenotazione crematorio","state":"not_needed","isStateSetByUser":false,"note":""},{"code":"death_notice","label":"Manifesti e necrologi","state":"todo","isStateSetByUser":false,"note":""},{"code":"body_transfer","label":"Certificato trasporto salma","state":"not_needed","isStateSetByUser":false,"note":""},{"code":"mortuary_release","label":"Ritiro dalla camera mortuaria","state":"not_needed","isStateSetByUser":false,"note":""},{"code":"transport_permit","label":"Autorizzazione al trasporto","state":"todo","isStateSetByUser":false,"note":""},{"code":"coffin_sealing","label":"Verbale chiusura feretro","state":"todo","isStateSetByUser":false,"note":""},{"code":"hearse_bearers","label":"Autofunebre e necrofori","state":"todo","isStateSetByUser":false,"note":""}],"familyMembers":[],"signatures":[{"id":"7bcaca44-3eee-4d50-b9e5-02fe2a752b0c","sha256":"6b7fa434f92a8b80aab02d9bf1a12e49ffcae424e4013a1c4f68b67e3d2bbcd0","remoteKey":null,"signerType":"principal","signerId":"principal","signedAt":"2027-01-08T03:00:00.000Z","statement":"I appoint Onoranze Funebri Adriatica to arrange the funeral and burial of Rosa Bellini and to submit and collect the necessary papers for me. I am entitled to give this mandate. I have read the summary and, to my knowledge, it is correct. I have received the privacy notice.","language":"en","facts":{"signer":"Marco Ferrante","hasCremationParagraph":false,"deceased":"Rosa Bellini","disposition":"burial"}}],"photo":null},"ruleOutcomes":[]}');
INSERT INTO media VALUES ('7bcaca44-3eee-4d50-b9e5-02fe2a752b0c', '0945d8f8-538b-4bd1-8dc5-157f949f19da', X'89504E470D0A1A0A0000000D49484452000000010000000108060000001F15C4890000000D4944415478DA6364F8CF500F00038601805A347D6B0000000049454E44AE426082');
INSERT INTO access_log VALUES (1, 'ca73127f-8d08-47e9-bdff-6239744d002f', 0, '{"id":"ca73127f-8d08-47e9-bdff-6239744d002f","homeId":"5d0c8e0a-6f0b-4c53-9a51-0d7d3c1f2b64","localId":"0945d8f8-538b-4bd1-8dc5-157f949f19da","remoteId":null,"action":"change","changedFields":["principal.firstName","principal.lastName","principal.relationship","principal.taxCode","principal.birthDate","principal.phone","principal.address","deceased.firstName","deceased.lastName","deceased.taxCode","deceased.sex","deceased.birthDate","deceased.birthPlace","death.dateTime","death.placeType","death.causeCategory","funeral.disposition","signatures"],"occurredAt":"2027-01-08T03:00:00.000Z"}');

PRAGMA user_version = 1;
