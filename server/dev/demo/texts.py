"""Invented entry texts."""

FAMILY_TEXTS = [
    "Wochenplan gemeinsam erstellt und in der Küche aufgehängt. Die Kinder haben ihre Aufgaben "
    "selbst ausgesucht. Nächste Woche schauen wir, was davon geklappt hat.",
    "Post der letzten zwei Wochen sortiert. Beim Wohnungsamt angerufen, eine Antwort soll bis "
    "Ende des Monats kommen.",
    "Zum Jobcenter begleitet. Die Mutter hat ihr Anliegen selbst vorgetragen. Es fehlt noch die "
    "Mietbescheinigung.",
    "Morgenroutine geübt. Beide Kinder sind pünktlich losgegangen, die Taschen waren schon am "
    "Abend gepackt.",
    "Elterngespräch über Medienzeiten. Vereinbart: eine Stunde am Tag, kein Handy beim Essen.",
    "Gemeinsam gekocht und den Einkauf für die Woche geplant. Die Stimmung war entspannt.",
    "Hilfeplangespräch vorbereitet. Die Eltern sehen Fortschritte im Alltag und wünschen sich "
    "weiter Unterstützung bei Behörden.",
]

YOUTH_TEXTS = [
    "Gespräch mit der Klassenleitung. Seit den Ferien keine Fehltage. Wir haben einen Lernplan "
    "für die nächsten sechs Wochen vereinbart.",
    "Spaziergang und Gespräch über den Streit zu Hause. Gemeinsam überlegt, wie eine Auszeit "
    "angekündigt werden kann.",
    "Bewerbung für das Praktikum fertig geschrieben und abgeschickt.",
    "Zum Probetraining begleitet. Anfangs zurückhaltend, dann gut in der Gruppe angekommen.",
    "Wochenrückblick: Aufstehen klappt an vier von fünf Tagen. Wecker steht jetzt am Schreibtisch.",
]

CONFIDENTIAL_TEXT = (
    "Beratung mit der insoweit erfahrenen Fachkraft nach § 8a SGB VIII. Derzeit keine gewichtigen "
    "Anhaltspunkte. Erneute Einschätzung in vier Wochen."
)
