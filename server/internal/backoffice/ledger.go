// Package backoffice holds the operations of the admin command that have no API equivalent.
package backoffice

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LedgerMismatch is a stored balance that differs from the sum of its ledger. Kind is "user" or "gift_card".
type LedgerMismatch struct {
	Kind      string
	ID        uuid.UUID
	Balance   int
	LedgerSum int
}

// FindLedgerMismatches compares every points and gift card balance with its ledger, in one snapshot.
func FindLedgerMismatches(db *gorm.DB) ([]LedgerMismatch, error) {
	var mismatches []LedgerMismatch
	err := db.Raw(`
		SELECT * FROM (
			SELECT 'user' AS kind, users.id, points_balance AS balance, coalesce(sum(delta), 0) AS ledger_sum
			FROM users LEFT JOIN points_entries ON user_id = users.id GROUP BY users.id
			UNION ALL
			SELECT 'gift_card', gift_cards.id, balance_cents, coalesce(sum(delta_cents), 0)
			FROM gift_cards LEFT JOIN gift_card_txns ON gift_card_id = gift_cards.id GROUP BY gift_cards.id
		) AS balances WHERE balance <> ledger_sum ORDER BY kind, id`).Scan(&mismatches).Error
	if err != nil {
		return nil, fmt.Errorf("compare balances with ledgers: %w", err)
	}
	return mismatches, nil
}
