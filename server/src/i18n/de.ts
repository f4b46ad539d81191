export const de = {
  openApp: 'Palier öffnen',
  openPage: {
    title: 'Dein Haus in einer App',
    intro: 'Öffne diese Seite auf dem Handy, auf dem Palier installiert ist.',
  },
  notifications: {
    footer: 'Du kannst diese E-Mails in Palier unter Einstellungen abschalten.',
    joinRequest: {
      title: '{{subject}} möchte deinem Haus beitreten',
      body: 'In Palier kannst du die Anfrage unter Einstellungen und Mitglieder annehmen oder ablehnen.',
    },
    approved: {
      title: '{{subject}}: Willkommen!',
      body: 'Ein Admin hat deine Anfrage angenommen. Öffne Palier und lerne deine Nachbarn kennen.',
    },
    rejected: {
      title: 'Deine Anfrage für „{{subject}}“ wurde abgelehnt',
      body: 'Wenn du dort wohnst, sprich jemanden im Haus an und frag mit dem Einladungscode noch einmal an.',
    },
    eventReminder: {
      title: 'Erinnerung: {{subject}}',
      body: 'Dieser Termin beginnt in den nächsten 24 Stunden, und du hast zugesagt.',
    },
    eventMoved: {
      title: '„{{subject}}“ wurde verlegt',
      body: 'Zeit oder Ort hat sich geändert. Alles Weitere findest du in Palier.',
    },
    eventCancelled: {
      title: '„{{subject}}“ wurde abgesagt',
      body: 'Du hattest für diesen Termin zugesagt.',
    },
    notice: {
      title: '{{subject}}: neuer Aushang',
      body: 'Ein Admin hat diesen Aushang oben an die Pinnwand geheftet.',
    },
    unread: {
      title_one: 'Du hast {{count}} ungelesene Nachricht in Palier',
      title_other: 'Du hast {{count}} ungelesene Nachrichten in Palier',
      body: 'Jemand aus dem Haus hat dir geschrieben. Weitere E-Mails zu Nachrichten bekommst du erst, nachdem du die App wieder geöffnet hast.',
    },
  },
  invite: {
    title: 'Deine Nachbarn laden dich zu Palier ein',
    intro:
      'Palier ist eine private App für alle, die mit dir unter einem Dach wohnen. Jede Anfrage wird von einem Admin des Hauses bestätigt.',
    codeHint:
      'Du hast die App noch nicht? Installiere sie, melde dich an und gib diesen Einladungscode ein:',
    getIosApp: 'Palier fürs iPhone laden',
    getAndroidApp: 'Palier für Android laden',
    askOperator: '{{operatorName}} nach der App fragen',
    promise: 'Kostenlos. Ohne Passwort, ohne Werbung, ohne Tracker.',
  },
  poster: {
    tagline: 'Neuigkeiten, Termine und Hilfe von allen, die mit dir unter einem Dach wohnen.',
    code: 'Einladungscode',
    scanStep: 'Scanne den QR-Code und hol dir die Palier-App.',
    signInStep: 'Melde dich per E-Mail an und gib den Einladungscode ein.',
    approvalStep: 'Ein Admin bestätigt dich, und schon bist du dabei.',
  },
  signIn: {
    title: 'Bei Palier anmelden',
    intro:
      'Öffne diesen Link auf dem Handy, auf dem Palier installiert ist. Er gilt 30 Minuten und funktioniert nur einmal.',
    action: 'Anmelden',
    codeLabel: 'Du liest das auf einem anderen Gerät? Gib diesen Code in der App ein:',
    footer: 'Wenn du diese E-Mail nicht angefordert hast, kannst du sie ignorieren.',
    pageIntro: 'Noch einmal tippen, dann bist du drin.',
    pageFooter:
      'Nicht am Handy? Gib stattdessen den 8-stelligen Code aus der E-Mail in der App ein.',
  },
  deletion: {
    title: 'Dein Palier-Konto löschen',
    intro:
      'Gib die E-Mail-Adresse ein, mit der du dich anmeldest. Wir schicken dir einen Link zur Bestätigung.',
    consequences:
      'Dein Profil, deine E-Mail-Adresse und deine Fotos werden endgültig gelöscht. Deine Texte bleiben unter „Gelöschtes Konto“ stehen, wenn du sie nicht mitlöschen lässt.',
    emailLabel: 'E-Mail-Adresse',
    sendLink: 'Link anfordern',
    sentTitle: 'Schau in dein Postfach',
    sentIntro:
      'Wir haben dir eine E-Mail geschickt. Gibt es zu dieser Adresse ein Konto, findest du darin einen Link. Er gilt {{duration}} und funktioniert nur einmal.',
    mailIntro:
      'Öffne diesen Link, um dein Konto zu löschen. Er gilt {{duration}} und funktioniert nur einmal. Ohne deine Bestätigung wird nichts gelöscht.',
    mailAction: 'Weiter',
    mailNoAccount:
      'Zu dieser Adresse gibt es kein Palier-Konto, also auch nichts zu löschen. Vielleicht hast du dich mit einer anderen Adresse angemeldet.',
    confirmTitle: 'Dein Konto endgültig löschen?',
    confirmIntro: 'Damit löschst du das Konto von {{email}}.',
    deleteContent: 'Auch alles löschen, was ich geschrieben habe',
    confirm: 'Mein Konto löschen',
    doneTitle: 'Dein Konto wurde gelöscht',
    doneIntro: 'Du bist auf allen Geräten abgemeldet. Du kannst diese Seite schließen.',
  },
  errorPage: {
    invalidLink: {
      title: 'Dieser Link funktioniert nicht',
      body: 'Vielleicht ist er unvollständig. Prüfe, ob du ihn ganz kopiert hast, oder lass dir einen neuen schicken.',
    },
    expiredLink: {
      title: 'Dieser Link gilt nicht mehr',
      body: 'Er ist abgelaufen oder wurde schon benutzt. Bitte fordere einen neuen an.',
    },
    invalidEmail: {
      title: 'Prüfe deine E-Mail-Adresse',
      body: 'Das sieht nicht nach einer E-Mail-Adresse aus. Geh zurück und korrigiere sie.',
    },
    rateLimited: {
      title: 'Zu viele Versuche',
      body: 'Bitte versuch es in einer Stunde noch einmal.',
    },
    mailUnavailable: {
      title: 'Die E-Mail konnte nicht gesendet werden',
      body: 'Geh zurück und versuch es in ein paar Minuten noch einmal.',
    },
    unexpected: {
      title: 'Etwas ist schiefgelaufen',
      body: 'Bitte versuch es in ein paar Minuten noch einmal.',
    },
    contact: 'An {{operatorName}} schreiben',
  },
  privacy: {
    title: 'Datenschutz',
    operator: {
      title: 'Wer verantwortlich ist',
      contact:
        '{{operatorName}} (der Betreiber) stellt diesen Palier-Server bereit und ist für deine Daten verantwortlich. Kontakt: {{operatorEmail}}',
    },
    data: {
      title: 'Was gespeichert wird',
      account:
        'Deine E-Mail-Adresse, dein Name und deine Wohnung. Diese Angaben brauchst du, um einem Haus beizutreten. Dazu kommen deine Mitgliedschaften, Sprache und Einstellungen sowie Foto und Profiltext, wenn du sie hinzufügst.',
      content:
        'Deine Beiträge, Kommentare, Nachrichten, Fotos, Reaktionen, Zu- und Absagen, Stimmen, Blockierungen und Meldungen, und wie weit du jeden Chat gelesen hast. Standort und andere Metadaten werden aus Fotos entfernt.',
      technical:
        'Für jedes angemeldete Gerät: eine zufällige Kennung, das Betriebssystem und die Zeitpunkte der Anmeldung und der letzten Nutzung. IP-Adressen hält Palier nur im Arbeitsspeicher, um Missbrauch zu begrenzen. Die App speichert eine Kopie aktueller Inhalte auf deinem Handy.',
    },
    access: {
      title: 'Wer was sieht',
      neighbors:
        'Bestätigte Mitglieder deines Hauses sehen dein Profil, deine Beiträge und Kommentare und für welche Termine du zugesagt hast. Deine E-Mail-Adresse sehen sie nur, wenn du sie freigibst.',
      admins:
        'Wenn du beitreten möchtest, sehen die Admins des Hauses Name, Foto, Wohnung und E-Mail-Adresse und ob du schon einmal abgelehnt oder entfernt wurdest. Sie sehen auch Meldungen: von wem sie stammen, den Grund und den gemeldeten Text.',
      chats:
        'In der App seht nur ihr beide euren Chat, es sei denn, jemand von euch meldet eine Nachricht. Chats sind nicht Ende-zu-Ende-verschlüsselt.',
      votes:
        'Nachbarn und Admins sehen nur das Gesamtergebnis einer Umfrage. Deine Stimme wird mit deinem Konto gespeichert.',
      operator:
        'Der Betreiber kann die Datenbank samt Chats und Stimmen sowie alle Fotos einsehen. Seine Hosting- und E-Mail-Anbieter verarbeiten Daten in seinem Auftrag. Es gibt keine Werbung und keine Tracker.',
    },
    purposes: {
      title: 'Wofür die Daten genutzt werden',
      service:
        'Um dich anzumelden, mit deinen Nachbarn zu verbinden und zu benachrichtigen. Rechtsgrundlage ist die Bereitstellung des von dir gewünschten Dienstes (Art. 6 Abs. 1 lit. b DSGVO).',
      security:
        'Um Missbrauch zu verhindern, Meldungen zu bearbeiten, Sicherungskopien anzulegen und die Unterhaltungen deiner Nachbarn lesbar zu halten. Rechtsgrundlage ist das berechtigte Interesse (Art. 6 Abs. 1 lit. f DSGVO).',
    },
    retention: {
      title: 'Wie lange sie gespeichert bleiben',
      content:
        'Dein Konto bleibt, bis du es löschst. Was du teilst, bleibt, bis es von dir oder einem Admin gelöscht wird, auch wenn du das Haus verlässt. Eine Meldung bleibt, bis ein Admin sie bearbeitet hat.',
      deletion:
        'Löschst du dein Konto, werden Profil und E-Mail-Adresse sofort gelöscht, deine Fotos innerhalb einer Stunde. Deine Stimmen zählen ohne Bezug zu dir weiter. Deine Texte bleiben unter „Gelöschtes Konto“ stehen, wenn du sie nicht mitlöschen lässt.',
    },
    periods: {
      signInLink: 'Links zum Anmelden oder zum Löschen eines Kontos: {{duration}}.',
      signInFailure: 'Fehlversuche beim Anmeldecode: {{duration}}.',
      idleSession: 'Die Anmeldung eines Geräts: {{duration}} ab der letzten Nutzung.',
      unattachedUpload: 'Hochgeladene, aber nie geteilte Fotos: {{duration}}.',
      archivedBuilding:
        'Ein Haus mit allen Inhalten: {{duration}}, nachdem das letzte Mitglied es verlassen hat.',
      backup: 'Sicherungskopien, die noch gelöschte Daten enthalten können: {{duration}}.',
    },
    rights: {
      title: 'Deine Rechte',
      selfService:
        'In der App kannst du dein Profil berichtigen, deine Daten herunterladen und dein Konto löschen. Löschen kannst du es auch ohne die App: {{deletionUrl}}',
      requests:
        'Du hast das Recht auf Auskunft, Berichtigung, Löschung, Datenübertragbarkeit, Einschränkung der Verarbeitung und Widerspruch. Schreib an {{operatorEmail}}. Du kannst dich auch bei deiner Datenschutz\u00ADbehörde beschweren.',
    },
  },
};
