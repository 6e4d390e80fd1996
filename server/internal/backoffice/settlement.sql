-- A void counts in the month in which it happens, so the figures of a finished month never change.
SELECT salons.external_id, salons.name, points.*, vouchers.*, gift_cards.*
FROM salons,
    CAST(? AS timestamp) AS first_day,
    timezone(salons.timezone, first_day) AS month_start,
    timezone(salons.timezone, first_day + interval '1 month') AS month_end,
    tstzrange(month_start, month_end) AS month_range,
    LATERAL (
        SELECT coalesce(sum(delta), 0) AS points_issued
        FROM points_entries
        WHERE salon_id = salons.id AND created_at >= month_start AND created_at < month_end
    ) AS points,
    LATERAL (
        SELECT coalesce(sum(voucher_cents) FILTER (WHERE created_at <@ month_range), 0)
            - coalesce(sum(voucher_cents) FILTER (WHERE voided_at <@ month_range), 0) AS voucher_honoured_cents
        FROM checkouts
        WHERE salon_id = salons.id
    ) AS vouchers,
    LATERAL (
        SELECT
            coalesce(sum(delta_cents) FILTER (WHERE txns.created_at >= month_start AND reason = 'purchase'), 0) AS gift_card_sold_cents,
            coalesce(-sum(delta_cents) FILTER (WHERE txns.created_at >= month_start AND reason IN ('checkout', 'reversal')), 0) AS gift_card_spent_cents,
            coalesce(-sum(delta_cents) FILTER (WHERE txns.created_at >= month_start AND reason = 'refund'), 0) AS gift_card_refunded_cents,
            coalesce(sum(delta_cents), 0) AS gift_card_outstanding_cents
        FROM gift_card_txns AS txns JOIN gift_cards AS cards ON cards.id = txns.gift_card_id
        WHERE cards.salon_id = salons.id AND txns.created_at < month_end
    ) AS gift_cards
ORDER BY salons.external_id
