import type { RuleSet } from '../ruleSet';

export const defaultStatements: RuleSet['statements'] = {
  principal: {
    en: 'I appoint {firm} to arrange the funeral and {disposition} of {deceased} and to submit and collect the necessary papers for me. I am entitled to give this mandate. I have read the summary and, to my knowledge, it is correct. I have received the privacy notice.',
    it: "Incarico {firm} di organizzare il funerale e la {disposition} di {deceased} e di presentare e ritirare per mio conto gli atti necessari. Dichiaro di averne titolo. Ho letto il riepilogo e, per quanto mi risulta, è esatto. Ho ricevuto l'informativa privacy.",
  },
  family: {
    en: 'As {relationship} of {deceased}, I have read the arrangements and acknowledge that {principal} has appointed {firm}. I have received the privacy notice.',
    it: "In qualità di {relationship} di {deceased}, ho letto quanto concordato e prendo atto dell'incarico conferito da {principal} a {firm}. Ho ricevuto l'informativa privacy.",
  },
  cremation: {
    en: 'As {relationship}, aware that false declarations are a crime, I declare that {deceased} wished to be cremated and that nobody precedes me in entitlement.',
    it: 'In qualità di {relationship}, consapevole che dichiarare il falso è reato, dichiaro che {deceased} desiderava la cremazione e che nessuno ha titolo prima di me.',
  },
};

export const defaultPrivacyNotice: RuleSet['privacyNotice'] = {
  en: [
    '{firm} is the controller of the personal data that you give us today: your name, contacts, tax code, identity document details and signature, and the details of the deceased and of the family.',
    'We use them to arrange the funeral that you have asked for and to meet our legal duties (Regulation (EU) 2016/679, article 6(1)(b) and (c)). Without them we cannot provide the service.',
    'We share them only with those who need them for the funeral: the municipality, the health authority, the cemetery or crematorium, whoever leads the ceremony, and our suppliers.',
    'The data is kept encrypted on this device and is removed from it once our office has received it. Photos of identity documents are read on the device and deleted at once. The office keeps the data for as long as civil and tax law require.',
    'You can ask {firm} for a copy of your data, to correct, delete or transfer it, to restrict its use, or object to that use. You can also complain to the Garante per la protezione dei dati personali.',
  ].join('\n\n'),
  it: [
    "{firm} è titolare del trattamento dei dati personali che ci fornisce oggi: nome, recapiti, codice fiscale, estremi del documento d'identità e firma, oltre ai dati del defunto e dei familiari.",
    'Li usiamo per organizzare il funerale che ci ha richiesto e per adempiere agli obblighi di legge (Regolamento (UE) 2016/679, articolo 6, paragrafo 1, lettere b e c). Senza questi dati non possiamo prestare il servizio.',
    "Li comunichiamo solo a chi ne ha bisogno per il funerale: il Comune, l'azienda sanitaria, il cimitero o il crematorio, chi celebra la cerimonia e i nostri fornitori.",
    "I dati sono conservati cifrati su questo dispositivo e ne vengono rimossi quando il nostro ufficio li ha ricevuti. Le foto dei documenti sono lette sul dispositivo e subito cancellate. L'ufficio conserva i dati per il tempo richiesto dalle norme civili e fiscali.",
    'Può chiedere a {firm} una copia dei suoi dati, la rettifica, la cancellazione, la portabilità o la limitazione del trattamento, oppure opporvisi. Può anche presentare reclamo al Garante per la protezione dei dati personali.',
  ].join('\n\n'),
};
