package httpapi

import (
	"time"

	"cloud.google.com/go/civil"

	"tenfold/internal/model"
	"tenfold/internal/openapi"
)

// convertAll returns convert applied to each of rows. The result is never nil, so it encodes as a JSON array.
func convertAll[Row, Response any](rows []Row, convert func(*Row) Response) []Response {
	responses := make([]Response, len(rows))
	for index := range rows {
		responses[index] = convert(&rows[index])
	}
	return responses
}

// getOrZero returns the value of an optional request field, or the zero value when it is absent.
func getOrZero[Value any](optional *Value) (value Value) {
	if optional != nil {
		value = *optional
	}
	return value
}

func toLocalTime(salon *model.Salon, instant time.Time) openapi.LocalTime {
	localTime := instant.In(salon.Timezone.Location)
	zone, utcOffsetSeconds := localTime.Zone()
	return openapi.LocalTime{
		Date:         civil.DateOf(localTime),
		Time:         localTime.Format("15:04"),
		Zone:         zone,
		UtcOffsetMin: utcOffsetSeconds / 60,
	}
}
