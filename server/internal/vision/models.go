package vision

import (
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"

	"tenfold/internal/onnx"
	"tenfold/internal/tflite"
)

// modelFile is the byte range of a TensorFlow Lite model in a file of the npm package @mediapipe/hands.
type modelFile struct {
	name        string
	offsetBytes int64
	sizeBytes   int
	checksum    string
}

var (
	// hands_solution_packed_assets_loader.js lists the byte range.
	palmModelFile = modelFile{
		name:        "hands_solution_packed_assets.data",
		offsetBytes: 11,
		sizeBytes:   2_341_280,
		checksum:    "2f25e740121983f68ffc05f99991d524dc0ea812134f6316a26125816941ee85",
	}
	landmarkModelFile = modelFile{
		name:      "hand_landmark_full.tflite",
		sizeBytes: 5_478_688,
		checksum:  "8c026882c9ec059ce0f8e75266bee5a9a23c341a40e0000df755374d3d1b9b68",
	}
)

func loadModel(directory string, model modelFile) (*onnx.Session, error) {
	path := filepath.Join(directory, model.name)
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("open hand model: %w", err)
	}
	defer file.Close()
	content := make([]byte, model.sizeBytes)
	if _, err := file.ReadAt(content, model.offsetBytes); err != nil {
		return nil, fmt.Errorf("read %d bytes of %s: %w", model.sizeBytes, path, err)
	}
	if checksum := fmt.Sprintf("%x", sha256.Sum256(content)); checksum != model.checksum {
		return nil, fmt.Errorf("model in %s has SHA-256 %s, expected %s", path, checksum, model.checksum)
	}
	return onnx.NewSession(tflite.ParseModel(content))
}
