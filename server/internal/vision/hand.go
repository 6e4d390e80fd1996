package vision

import (
	"math"

	"tenfold/internal/geometry"
)

// The model reports the wrist, then four landmarks for each finger from its base to its tip.
const (
	landmarkCount      = 21
	landmarksPerFinger = 4
)

type finger int

const (
	thumb finger = iota
	indexFinger
	middleFinger
	ringFinger
	littleFinger
	fingerCount
)

// landmark is a joint in photo pixels. depthPx is its distance from the camera, relative to the wrist.
type landmark struct {
	geometry.Vector
	depthPx float64
}

func measureDistance3D(first, second landmark) float64 {
	return math.Hypot(first.Sub(second.Vector).Length(), first.depthPx-second.depthPx)
}

// hand is an output of the landmark model. Its landmarks are biometric data, and never leave this package.
type hand struct {
	landmarks [landmarkCount]landmark
	// presence is the probability that the crop holds a hand.
	presence float64
	// handedness is the probability of a right hand, in an unmirrored photo.
	handedness float64
}

func (h hand) getWrist() landmark             { return h.landmarks[0] }
func (h hand) getBase(f finger) landmark      { return h.landmarks[f*landmarksPerFinger+1] }
func (h hand) getLastJoint(f finger) landmark { return h.landmarks[f*landmarksPerFinger+3] }
func (h hand) getTip(f finger) landmark       { return h.landmarks[f*landmarksPerFinger+4] }

func (h hand) calculateCentroid() geometry.Vector {
	var sum geometry.Vector
	for _, point := range h.landmarks {
		sum = sum.Add(point.Vector)
	}
	return sum.Scale(1.0 / landmarkCount)
}

func averageHands(hands []hand) hand {
	var mean hand
	weight := 1 / float64(len(hands))
	for _, sample := range hands {
		mean.presence += sample.presence * weight
		mean.handedness += sample.handedness * weight
		for index, point := range sample.landmarks {
			mean.landmarks[index].Vector = mean.landmarks[index].Add(point.Scale(weight))
			mean.landmarks[index].depthPx += point.depthPx * weight
		}
	}
	return mean
}
