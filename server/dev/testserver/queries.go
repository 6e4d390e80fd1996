package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tenfold/internal/database"
	"tenfold/internal/model"
)

// Reload returns the stored Row with rowID.
func Reload[Row any](server *Server, rowID uuid.UUID) *Row {
	server.t.Helper()
	row, err := database.FindOne[Row](server.DB.Where("id = ?", rowID))
	require.NoError(server.t, err)
	return row
}

// CountRows returns the number of stored rows of type Row.
func CountRows[Row any](server *Server) int {
	server.t.Helper()
	rowCount, err := database.CountRows[Row](server.DB)
	require.NoError(server.t, err)
	return rowCount
}

// GetPointsBalance returns the stored balance of user.
func (s *Server) GetPointsBalance(user *model.User) int {
	return Reload[model.User](s, user.ID).PointsBalance
}

// CountNotifications returns the number of notifications of notificationType in the inbox of user.
func (s *Server) CountNotifications(user *model.User, notificationType model.NotificationType) int {
	s.t.Helper()
	rowCount, err := database.CountRows[model.Notification](s.DB.Where("user_id = ? AND type = ?", user.ID, notificationType))
	require.NoError(s.t, err)
	return rowCount
}
