# Example Prometheus rules for the metrics in going-live.md. Times in expressions are UTC.
groups:
  - name: upi-autopay
    rules:
      - alert: KeysRejected
        expr: |
          increase(upi_autopay_provider_setbacks_total{kind="keys_rejected"}[10m]) > 0
          or (upi_autopay_provider_setbacks_total{kind="keys_rejected"}
            unless upi_autopay_provider_setbacks_total offset 10m)
        labels: { severity: page }
        annotations:
          summary: '{{ $labels.provider }} rejects our keys. Run upi-autopay doctor.'

      - alert: ProviderFailing
        expr: sum by (provider) (increase(upi_autopay_provider_setbacks_total{kind=~"never_sent|unknown"}[45m])) > 20
        for: 10m
        labels: { severity: page }
        annotations:
          summary: 'Calls to {{ $labels.provider }} are not getting through.'

      - alert: CollectionHeld
        expr: upi_autopay_collection_held == 1
        for: 1m
        labels: { severity: page }
        annotations:
          summary: '{{ $labels.instance }} collects nothing. Its log says why.'

      # From 07:30 to midnight in India. Debits leave at 06:00.
      - alert: DebitsNotSent
        expr: max(upi_autopay_unsent_debits) > 0 and on () (hour() >= 2 and hour() < 18)
        for: 15m
        labels: { severity: page }
        annotations:
          summary: "{{ $value }} of today's debits are late, and their day ends at 09:00 on eNACH, or midnight on UPI."

      - alert: CollectorBehind
        expr: max(upi_autopay_overdue_debits) > 0
        for: 15m
        labels: { severity: page }
        annotations:
          summary: No collector is running, or too few are.

      - alert: NoProcessAnswers
        expr: absent(upi_autopay_open_cases)
        for: 5m
        labels: { severity: page }
        annotations:
          summary: No process serves metrics, or the database is down.

      - alert: OpenCases
        expr: max(upi_autopay_open_cases) > 0
        labels: { severity: ticket }
        annotations:
          summary: Run upi-autopay admin cases.
