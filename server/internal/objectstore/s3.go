// Package objectstore stores media objects in an S3 bucket.
package objectstore

import (
	"bytes"
	"context"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	awsconfig "github.com/aws/aws-sdk-go-v2/config"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// Config names a private bucket. Endpoint is set only for an S3-compatible server.
// The region and credentials come from the AWS SDK's standard sources.
type Config struct {
	Bucket   string `env:"BUCKET,required,notEmpty"`
	Endpoint string `env:"ENDPOINT"`
}

// S3Store implements media.ObjectStore.
type S3Store struct {
	client *s3.Client
	bucket string
}

// NewS3Store returns a store after verifying that config.Bucket is reachable.
func NewS3Store(ctx context.Context, config Config) (*S3Store, error) {
	sdkConfig, err := awsconfig.LoadDefaultConfig(ctx)
	if err != nil {
		return nil, fmt.Errorf("load AWS configuration: %w", err)
	}
	client := s3.NewFromConfig(sdkConfig, func(options *s3.Options) {
		if config.Endpoint != "" {
			options.BaseEndpoint = &config.Endpoint
			options.UsePathStyle = true
			// Many compatible servers reject the checksum trailer that the SDK sends by default.
			options.RequestChecksumCalculation = aws.RequestChecksumCalculationWhenRequired
			options.ResponseChecksumValidation = aws.ResponseChecksumValidationWhenRequired
		}
	})
	if _, err := client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: &config.Bucket}); err != nil {
		return nil, fmt.Errorf("reach S3_BUCKET %q: %w", config.Bucket, err)
	}
	return &S3Store{client: client, bucket: config.Bucket}, nil
}

// PutObject stores content under key.
func (s *S3Store) PutObject(ctx context.Context, key string, content []byte) error {
	if _, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, Body: bytes.NewReader(content)}); err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// GetObject returns the content under key.
func (s *S3Store) GetObject(ctx context.Context, key string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	defer object.Body.Close()
	return io.ReadAll(object.Body)
}

// DeleteObject deletes key if it exists.
func (s *S3Store) DeleteObject(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}
