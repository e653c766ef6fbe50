import type { account as english } from '../en/account';

export const account: typeof english = {
  brand: {
    name: 'Rollmap',
    tagline: 'Jeder Übergang auf der Karte.',
    liveMap: 'Beim Walzen sehen, was noch fehlt',
    report: 'Den Bericht direkt von der Baustelle teilen',
    offline: 'Offline arbeiten, später synchronisieren',
  },
  signIn: {
    title: 'Anmelden',
    email: 'E-Mail',
    invalidEmail: 'Geben Sie eine Adresse wie name@example.com ein.',
    password: 'Passwort',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
    passwordMethod: 'Mit Passwort',
    codeMethod: 'Mit Code',
    forgotPassword: 'Passwort vergessen?',
    createAccount: 'Konto erstellen',
    sendCode: 'Code senden',
    enterExistingCode: 'Ich habe schon einen Code',
    methodHint: {
      code: 'Wir senden Ihnen einen Code per E-Mail. Sie brauchen kein Passwort.',
      recoveryCode:
        'Melden Sie sich mit einem Code aus Ihrer E-Mail an. Danach können Sie in den Einstellungen ein neues Passwort festlegen.',
      registrationCode:
        'Geben Sie Ihre E-Mail-Adresse ein. Die Anmeldung mit unserem Code erstellt Ihr Konto.',
    },
  },
  code: {
    label: 'Anmeldecode',
    instruction: 'Wir haben einen Code gesendet an',
    validity: 'Er ist {{minutes}} Minuten gültig. Nicht da? Prüfen Sie den Spam-Ordner.',
    resend: 'Neuen Code senden',
    resendCountdown: 'Neuer Code in {{seconds}} s möglich',
    resent: 'Ein neuer Code ist unterwegs.',
    changeEmail: 'E-Mail ändern',
    changeMethod: 'Anders bestätigen',
  },
  errors: {
    wrongPassword: 'E-Mail oder Passwort ist falsch. Sie können auch einen Code verwenden.',
    unverifiedEmail: 'Bestätigen Sie diese Adresse zuerst mit einem Code.',
    undeliverableEmail: 'Diese Adresse kann keine E-Mails empfangen. Prüfen Sie die Schreibweise.',
    wrongCode: 'Dieser Code ist falsch. Verwenden Sie den aus der neuesten E-Mail.',
    expiredCode: 'Dieser Code ist abgelaufen oder schon verwendet. Fordern Sie einen neuen an.',
    tooManyAttempts: 'Zu viele falsche Codes. Fordern Sie einen neuen an.',
    rateLimited: 'Zu viele Versuche. Versuchen Sie es später oder mit der anderen Anmeldeart.',
    weakPassword:
      'Dieses Passwort ist zu schwach. Verlängern Sie es und mischen Sie Buchstaben, Ziffern und Zeichen.',
    signInRequired: 'Melden Sie sich dafür erneut an.',
    accountDisabled: 'Dieses Konto wurde gesperrt. Wenden Sie sich an den Herausgeber der App.',
    accountDeleted:
      'Dieses Konto wurde gelöscht. Exportieren Sie, was Sie brauchen, und melden Sie sich in den Einstellungen ab und neu an.',
    unreachable: 'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung.',
    unexpected: 'Auf dem Server ist ein Fehler aufgetreten.',
  },
  reauthenticate: {
    title: 'Erneut anmelden',
    heading: 'Synchronisierung pausiert',
    message:
      'Ihre Arbeit bleibt auf diesem Gerät. Melden Sie sich erneut an, um sie zu synchronisieren.',
    success: 'Sie sind angemeldet. Die Synchronisierung geht weiter.',
  },
  title: 'Konto',
  signedInAs: 'Angemeldet als',
  stopRecordingFirst:
    'Beenden Sie die Aufzeichnung, bevor Sie sich abmelden oder das Konto löschen.',
  displayName: {
    title: 'Anzeigename',
    label: 'Ihr Name',
    empty: 'Nicht festgelegt',
  },
  password: {
    title: 'Passwort festlegen oder ändern',
    subtitle: 'Anmelden, ohne auf einen Code zu warten',
    label: 'Neues Passwort',
    hint: 'Mindestens {{min}} Zeichen. Ihre anderen Geräte verlangen danach eine neue Anmeldung.',
    tooShort: 'Verwenden Sie mindestens {{min}} Zeichen.',
    confirmation: 'Bestätigen Sie mit einem Code oder Ihrem bisherigen Passwort, dass Sie es sind.',
    confirm: 'Bestätigen und speichern',
    success: 'Ihr Passwort ist gespeichert.',
  },
  signOut: {
    title: 'Abmelden',
    subtitle: 'Ihre Daten bleiben auf diesem Gerät',
    question: 'Abmelden?',
    message: 'Für die nächste Anmeldung brauchen Sie eine Internetverbindung.',
    unsyncedQuestion: 'Trotz offener Änderungen abmelden?',
    unsyncedMessage:
      'Ein Teil Ihrer Arbeit ist noch nicht auf dem Server. Er bleibt auf diesem Gerät und wird synchronisiert, wenn Sie sich hier wieder anmelden.',
    unsyncedConfirm: 'Trotzdem abmelden',
  },
  deletion: {
    title: 'Konto löschen',
    subtitle: 'Mit allen Projekten, Aufzeichnungen und Berichten',
    warning: 'Das lässt sich nicht rückgängig machen.',
    message:
      'Ihr Konto und alle Projekte, Aufzeichnungen und Berichte werden vom Server und von diesem Gerät gelöscht.',
    confirm: 'Alles löschen',
    success: 'Ihr Konto wurde gelöscht.',
  },
};
