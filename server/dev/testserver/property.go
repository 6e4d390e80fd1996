package testserver

import (
	"errors"
	"flag"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// CheckProperty is rapid.Check with a fixed seed and 40 cases, unless the command line passes -rapid.seed.
func CheckProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	if flag.Lookup("rapid.seed").Value.String() == "0" {
		require.NoError(t, errors.Join(flag.Set("rapid.seed", "20270607"), flag.Set("rapid.checks", "40")))
	}
	rapid.Check(t, property)
}
